import { readdirSync } from 'node:fs';
import path from 'node:path';

import { setUpPreview } from './setUpPreview';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'switch', 'tab', 'textbox'];
const PROPER_NAME_PATTERN = /Birday|CSV|Google|iCloud|Ionicons|time-memory|Vazirmatn|Work Sans/g;
// An icon's glyph is neither a letter nor a digit, so it does not count as a name.
const EMPTY_NAME_PATTERN = /^[^\p{L}\p{N}]*$/u;
const EVENT_ID = 'mother';

/** The user data is in Sorani too, so any Latin text comes from the app. */
const SORANI_CONFIG = {
  settings: { language: 'ckb' },
  events: [
    { id: EVENT_ID, title: 'دایە', category: 'birthday', date: '2027-01-14', originYear: 1967 },
    { title: 'کۆبوونەوە', category: 'work', date: '2027-01-21', time: '14:00' },
    { title: 'گەشت', category: 'holiday', date: '2026-11-29' },
  ],
  reminders: [{ eventId: EVENT_ID, kind: 'sameDay' }],
  giftIdeas: [{ eventId: EVENT_ID, text: 'کتێب' }],
  contacts: [{ id: 'hemin', name: 'هێمن', birthday: { year: 1990, month: 4, day: 15 } }],
};

const openPage = setUpPreview();

/** Returns the URL of each route file in app/, so that a new route is tested too. */
function listRouteUrls() {
  return readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
    .map((filePath) => filePath.replace('.js', '').replace('[id]', EVENT_ID).split(path.sep))
    .map((segments) => segments.filter((segment) => !['(tabs)', 'index'].includes(segment)))
    .map((segments) => `/${segments.join('/')}`);
}

function getControlLocator(page, roleOptions) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, roleOptions)).reduce((union, locator) =>
    union.or(locator),
  );
}

/** Resolves once two consecutive accessibility trees are equal: lists mount after the header. */
async function openRoute(url) {
  const page = await openPage({ url, config: SORANI_CONFIG });
  await getControlLocator(page).first().waitFor();
  let previousTree;
  let tree = await page.locator('body').ariaSnapshot();
  while (tree !== previousTree) {
    await page.evaluate('new Promise(requestIdleCallback)');
    previousTree = tree;
    tree = await page.locator('body').ariaSnapshot();
  }
  return page;
}

function listControls(page, roleOptions) {
  return getControlLocator(page, roleOptions).evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      role: element.role,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
}

/** Resolves to every text, accessibility label and placeholder of `page`. */
function listLabels(page) {
  return page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements
        .flatMap((element) => [
          element.childElementCount === 0 && element.textContent,
          element.ariaLabel,
          element.placeholder,
        ])
        .filter(Boolean),
    );
}

function hasEnglishText(label) {
  return /[a-z]/i.test(label.replace(PROPER_NAME_PATTERN, ''));
}

describe.each(listRouteUrls())('route %s', (url) => {
  let controls;
  let unnamedControls;
  let labels;

  beforeAll(async () => {
    const page = await openRoute(url);
    controls = await listControls(page);
    unnamedControls = await listControls(page, { name: EMPTY_NAME_PATTERN });
    labels = await listLabels(page);
  });

  test('every control has an accessible name', () => {
    expect(unnamedControls).toEqual([]);
  });

  test(`every control is at least ${MIN_TARGET_SIZE} pt wide and high`, () => {
    const smallControls = controls.filter(({ size }) => size < MIN_TARGET_SIZE);

    expect(smallControls).toEqual([]);
  });

  test('no Sorani label has English text', () => {
    expect(labels.filter(hasEnglishText)).toEqual([]);
  });
});
