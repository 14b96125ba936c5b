/** Compares the source of the widget extension with the JavaScript that it must agree with. */
import { readdirSync, readFileSync } from 'node:fs';

import { CATEGORIES } from '../../src/domain/events/categories';
import { CATEGORY_STYLES } from '../../src/theme/categoryStyles';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import targetConfig from '../../targets/widget/expo-target.config';
import { createTestSnapshot } from '../support/createTestSnapshot';

function readTargetFile(fileName) {
  return readFileSync(`targets/widget/${fileName}`, 'utf8');
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

/** Returns the body of the type `typeName` in Snapshot.swift. */
function readTypeBody(typeName) {
  const pattern = new RegExp(`(?:struct|enum) ${typeName}: [^{]+\\{([^}]+)\\}`);
  return pattern.exec(readTargetFile('Snapshot.swift'))[1];
}

test.each([
  ['Snapshot', (snapshot) => snapshot],
  ['Item', (snapshot) => snapshot.items[0]],
  ['Language', (snapshot) => snapshot.language],
  ['Occurrence', (snapshot) => snapshot.occurrences[0]],
  ['SnapshotEntry', (snapshot) => snapshot.timeline[0]],
  ['SnapshotRow', (snapshot) => snapshot.timeline[0].featured],
])('the Swift struct %s has the keys of the snapshot', (typeName, selectObject) => {
  const propertyNames = listCaptures(readTypeBody(typeName), /let (\w+):/g);

  expect(propertyNames).toEqual(Object.keys(selectObject(createTestSnapshot([{}]))));
});

test('the keys that can be null are the optional properties in Swift', () => {
  const json = JSON.stringify(createTestSnapshot([{ time: '14:00' }]));

  const optionalNames = listCaptures(readTargetFile('Snapshot.swift'), /let (\w+): \w+\?/g);

  expect(new Set(optionalNames)).toEqual(new Set(listCaptures(json, /"(\w+)":null/g)));
});

test('the Swift enum has every category', () => {
  expect(readTypeBody('EventCategory').trim()).toBe(`case ${CATEGORIES.join(', ')}`);
});

test('the extension reads the app group of its entitlement', () => {
  expect(listCaptures(readTargetFile('Snapshot.swift'), /appGroup = "(.+)"/g)).toEqual(
    targetConfig.entitlements['com.apple.security.application-groups'],
  );
});

test('the Swift palette has the colours of the theme', () => {
  const { heroStart, onHero, milestone, onMilestone } = LIGHT_COLORS;

  const colors = listCaptures(readTargetFile('Views/Palette.swift'), /hex: 0x(\w{6})/g);

  expect(colors.map((color) => `#${color}`)).toEqual([
    ...[heroStart, onHero, milestone, onMilestone],
    ...[LIGHT_COLORS, DARK_COLORS].flatMap((theme) => [
      theme.surface,
      theme.text,
      theme.secondaryText,
    ]),
    ...CATEGORIES.flatMap((category) => {
      const { base, dark, light, heroEnd } = CATEGORY_STYLES[category];
      return [base, dark, light, heroEnd];
    }),
  ]);
});

test('Info.plist registers the fonts that the target config copies', () => {
  const fileNames = listCaptures(readTargetFile('Info.plist'), /<string>(\w+\.ttf)</g);

  expect(fileNames).toEqual(readdirSync('targets/widget/fonts').sort());
});

test.each(['en', 'ar', 'ckb'])('the extension has each of its own texts in %s', (language) => {
  const source = readTargetFile('YadgarWidgetBundle.swift') + readTargetFile('WidgetEntry.swift');

  const keys = listCaptures(readTargetFile(`${language}.lproj/Localizable.strings`), /^"(.+)" =/gm);

  expect(keys).toEqual(listCaptures(source, /"(\w+\.\w+)"/g));
});
