import { PREVIEW_NOW } from '../../dev/browser/previewBrowser';
import { generateDataSet } from '../../dev/data/generateDataSet';
import { setUpPreview } from './setUpPreview';

const openPage = setUpPreview();

/** Resolves to the labels of the elements of `locator`, from the left edge to the right. */
async function listLabelsFromLeft(locator) {
  await locator.first().waitFor();
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().x - second.getBoundingClientRect().x)
      .map((element) => element.ariaLabel),
  );
}

test.each([
  ['en', ['Upcoming', 'All', 'Past', 'Calendar', 'Settings']],
  ['ar', ['الإعدادات', 'التقويم', 'السابقة', 'الكل', 'القادمة']],
])('in language %s the tabs from the left are %j', async (language, expectedLabels) => {
  const page = await openPage({ config: { settings: { language } } });

  expect(await listLabelsFromLeft(page.getByRole('tab'))).toEqual(expectedLabels);
});

test('in Arabic in Iraq, Saturday is the rightmost column of the calendar', async () => {
  const config = { settings: { language: 'ar' } };
  const page = await openPage({ url: '/calendar', config, locale: 'ar-IQ' });

  const labels = await listLabelsFromLeft(page.getByRole('button', { name: 'كانون الثاني' }));

  expect(labels.at(-1)).toMatch(/^السبت/);
});

describe('with 5,000 events', () => {
  // A screen shows 9 cards, and FlashList draws a few more beyond each edge.
  const MAX_MOUNTED_CARD_COUNT = 25;
  const config = generateDataSet({ eventCount: 5000, seed: 1, now: PREVIEW_NOW });

  /** A generated title is two names and a number. */
  async function countMountedCards(container) {
    const cards = container.getByLabel(/^\S+ \S+ \d+, /);
    await cards.first().hover();
    return cards.count();
  }

  test.each(['/', '/all', '/past', '/calendar'])('%s mounts about a screenful', async (url) => {
    const page = await openPage({ url, config });

    expect(await countMountedCards(page)).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
  });

  test('the day sheet mounts about a screenful', async () => {
    const page = await openPage({ url: '/calendar', config });

    await page.getByRole('button', { name: /^Thursday, 14 January/ }).tap();

    const cardCount = await countMountedCards(page.getByRole('dialog'));
    expect(cardCount).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
  });
});
