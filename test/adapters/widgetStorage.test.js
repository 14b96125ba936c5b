import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

/** Loads the adapter and the real library on `nativeModule`, which Android does not have. */
function loadAdapter(nativeModule) {
  globalThis.expo.modules.ExtensionStorage = nativeModule;
  let adapter;
  jest.isolateModules(() => {
    adapter = require('../../src/adapters/widgetStorage').widgetStorage;
  });
  return adapter;
}

function createNativeModule() {
  const values = new Map();
  return {
    get: (key, appGroup) => values.get(`${appGroup}/${key}`) ?? null,
    setString: (key, value, appGroup) => values.set(`${appGroup}/${key}`, value),
    reloadWidget: jest.fn(),
  };
}

test('the adapter loads without the native module, and is supported on iOS only', () => {
  expect(loadAdapter(undefined).isSupported).toBe({ ios: true, android: false }[Platform.OS]);
});

test('writeSnapshot stores a string at the key and app group that the extension reads', () => {
  const swiftSource = readFileSync('targets/widget/Snapshot.swift', 'utf8');
  const [, appGroup] = /appGroup = "(.+)"/.exec(swiftSource);
  const [, storageKey] = /storageKey = "(.+)"/.exec(swiftSource);
  const nativeModule = createNativeModule();

  loadAdapter(nativeModule).writeSnapshot('{"items":[]}');

  expect(nativeModule.get(storageKey, appGroup)).toBe('{"items":[]}');
});

test('readSnapshot returns the written text', () => {
  const adapter = loadAdapter(createNativeModule());

  adapter.writeSnapshot('{"items":[]}');

  expect(adapter.readSnapshot()).toBe('{"items":[]}');
});

test('reloadWidgets names no kind, which reloads every widget', () => {
  const nativeModule = createNativeModule();

  loadAdapter(nativeModule).reloadWidgets();

  expect(nativeModule.reloadWidget.mock.calls).toEqual([[undefined]]);
});
