import { dragTouch, getStableBox, tapCenter } from '../../dev/browser/touch';
import { setUpPreview } from './setUpPreview';

const WHEEL_ITEM_HEIGHT = 48;
const PAST_EVENTS = [
  { title: 'Review', date: '2027-01-06' },
  { title: 'Trip', date: '2026-11-29' },
];

const openPage = setUpPreview();

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

describe('adding an event', () => {
  async function openDateSheet() {
    const page = await openPage();
    await getButton(page, 'Add event').tap();
    await page.getByLabel('Title').fill('Sam');
    await getButton(page, 'Date, Choose').tap();
    return page;
  }

  /** Saves once the wheels show `dateText`, and resolves to the label of the new card. */
  async function saveEvent(page, dateText) {
    await page.getByText(dateText).waitFor();
    await getButton(page, 'Done').tap();
    await getButton(page, 'Save').tap();
    return getButton(page, /^Sam,/).getAttribute('aria-label');
  }

  test('takes the day that was tapped on the wheel', async () => {
    const page = await openDateSheet();

    await tapCenter(page.getByRole('slider', { name: 'Day' }).getByText('10', { exact: true }));

    expect(await saveEvent(page, 'Sunday, 10 January 2027')).toMatch(/^Sam, Tomorrow,/);
  });

  test('takes the month that the wheel was scrolled to', async () => {
    const page = await openDateSheet();

    await dragTouch(page.getByRole('slider', { name: 'Month' }), {
      deltaY: -2.25 * WHEEL_ITEM_HEIGHT,
    });

    expect(await saveEvent(page, 'Tuesday, 9 March 2027')).toMatch(/^Sam, in 59 days,/);
  });
});

describe.each([
  { language: 'en', directionSign: -1, deleteLabel: 'Delete', undoLabel: 'Undo' },
  { language: 'ar', directionSign: 1, deleteLabel: 'حذف', undoLabel: 'تراجع' },
])('Past in language $language', ({ language, directionSign, deleteLabel, undoLabel }) => {
  async function swipeFirstCard(distance) {
    const config = { events: PAST_EVENTS, settings: { language } };
    const page = await openPage({ url: '/past', config });
    const card = getButton(page, /^Review,/);
    await dragTouch(card, { deltaX: directionSign * distance });
    return { page, card };
  }

  test('Undo restores an event after a swipe and Delete', async () => {
    const { page, card } = await swipeFirstCard(120);
    await getButton(page, deleteLabel).tap();
    await card.waitFor({ state: 'detached' });

    await getButton(page, undoLabel).tap();

    expect(await getStableBox(card)).toMatchObject({ x: 16 });
  });

  test('a full swipe deletes only its event', async () => {
    const { page } = await swipeFirstCard(300);

    await getButton(page, undoLabel).waitFor();

    expect(await page.getByText(/^(Review|Trip)$/).allTextContents()).toEqual(['Trip']);
  });
});

test('a row returns to its position when its deletion fails', async () => {
  const page = await openPage({ url: '/past', config: { events: PAST_EVENTS } });
  const card = getButton(page, /^Review,/);
  await card.waitFor();
  await page.evaluate('window.previewServices.storage.isFailing = true');

  await dragTouch(card, { deltaX: -300 });

  await page.getByText('That didn’t work.').waitFor();
  expect(await getStableBox(card)).toMatchObject({ x: 16 });
});

test('a recycled row does not stay swiped open', async () => {
  const oldEvents = Array(100).fill({ title: 'Visit', date: '2020-01-01' });
  const page = await openPage({ url: '/past', config: { events: [...PAST_EVENTS, ...oldEvents] } });
  const card = getButton(page, /^Review,/);
  await dragTouch(card, { deltaX: -120 });
  await getButton(page, 'Delete').hover();
  await card.evaluate((element) => element.setAttribute('data-testid', 'swiped-card'));

  await page.mouse.wheel(0, 4000);

  const recycledCard = page.getByTestId('swiped-card').filter({ hasText: 'Visit' });
  expect(await getStableBox(recycledCard)).toMatchObject({ x: 16 });
});

test.each([
  ['en', -200, 'February 2027'],
  ['en', 200, 'December 2026'],
  ['ar', 200, 'فبراير ٢٠٢٧'],
])('in language %s, swiping the month by %i shows %s', async (language, deltaX, expectedTitle) => {
  const page = await openPage({ url: '/calendar', config: { settings: { language } } });

  await dragTouch(getButton(page, /14 January|١٤ يناير/), { deltaX });

  await getButton(page, /^(Today|اليوم)$/).waitFor();
  expect(await page.getByRole('heading').first().textContent()).toBe(expectedTitle);
});
