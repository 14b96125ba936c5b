import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ar from '../../src/i18n/locales/ar';
import ckb from '../../src/i18n/locales/ckb';
import en from '../../src/i18n/locales/en';

function isPlural(entry) {
  return typeof entry === 'object' && 'one' in entry;
}

/** Returns `[key, entry]` for each message and each set of plural forms. */
function flattenCatalogue(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([name, entry]) =>
    typeof entry === 'string' || isPlural(entry)
      ? [[prefix + name, entry]]
      : flattenCatalogue(entry, `${prefix}${name}.`),
  );
}

function listKeys(catalogue) {
  return flattenCatalogue(catalogue)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, entry]) => [
      key,
      new Set(JSON.stringify(entry).match(/%\{\w+\}/g)),
    ]),
  );
}

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

describe.each([
  ['ar', ar, ['few', 'many', 'one', 'other', 'two', 'zero']],
  ['ckb', ckb, ['one', 'other']],
])('the %s catalogue', (_, catalogue, expectedForms) => {
  test('has the keys of the English one', () => {
    expect(listKeys(catalogue)).toEqual(listKeys(en));
  });

  test('has the placeholders of the English one', () => {
    expect(getPlaceholdersByKey(catalogue)).toEqual(getPlaceholdersByKey(en));
  });

  test('has every plural form of its language', () => {
    const incompleteEntries = flattenCatalogue(catalogue).filter(
      ([, entry]) => isPlural(entry) && !expectedForms.every((form) => form in entry),
    );

    expect(incompleteEntries).toEqual([]);
  });

  test('has no middle dot, which reads as an Arabic-Indic zero', () => {
    expect(JSON.stringify(catalogue)).not.toContain('·');
  });
});

test('every literal key in the source exists', () => {
  const source = [...readSources('app'), ...readSources('src')].join('\n');
  const usedKeys = [...source.matchAll(/getText\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  const definedKeys = new Set(listKeys(en));

  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('no two catalogue files define the same top-level key', () => {
  const directory = 'src/i18n/locales/en';
  const topLevelKeys = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => Object.keys(JSON.parse(readFileSync(path.join(directory, fileName)))));

  expect(topLevelKeys.sort()).toEqual(Object.keys(en).sort());
});
