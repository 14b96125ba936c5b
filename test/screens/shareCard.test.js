import { screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { pressControl, renderApp, resumeAppAt } from '../support/renderApp';
import { parseLocalTime } from '../support/time';

const BIRTHDAY = {
  id: 'sam',
  title: 'Sam',
  category: 'birthday',
  date: '2000-01-14',
  repeat: 'yearly',
  originYear: 2000,
};

function renderShareCard(config) {
  return renderApp({ url: '/event/sam/share', events: [BIRTHDAY], ...config });
}

function mockWindow(dimensions) {
  const defaultDimensions = { width: 390, height: 844, scale: 3, fontScale: 1 };
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...defaultDimensions, ...dimensions });
}

const getCard = () => screen.getByRole('img');
const listCardTexts = () => within(getCard()).getAllByText(/./);

/** Returns the style and the gradient colours of the card and of every element in it. */
function getCardAppearance() {
  return getCard()
    .findAll((element) => typeof element.type === 'string')
    .map(({ props }) => [StyleSheet.flatten(props.style), props.colors]);
}

beforeEach(() => mockWindow({}));

describe('the card', () => {
  test.each([
    ['en', ['Turns 27', 'Sam', 'in 5 days', 'Thursday, 14 January 2027']],
    ['ar', ['٢٧ عامًا', 'Sam', 'بعد ٥ أيام', 'الخميس، ١٤ يناير ٢٠٢٧']],
    ['ckb', ['دەبێتە ٢٧ ساڵ', 'Sam', '٥ ڕۆژی تر', 'پێنجشەممە، ١٤ی کانوونی دووەم ٢٠٢٧']],
  ])('shows the age, title, countdown and date in %s', async (language, expectedTexts) => {
    await renderShareCard({ settings: { language } });

    expect(listCardTexts().map((text) => text.props.children)).toEqual(expectedTexts);
  });

  test('leaves out the note and the gift ideas', async () => {
    await renderShareCard({
      events: [{ ...BIRTHDAY, note: 'Secret party', giftIdeas: [{ text: 'Secret gift' }] }],
    });

    expect(getCard()).not.toHaveTextContent(/Secret/);
  });

  test('follows the date', async () => {
    const { services } = await renderShareCard();

    await resumeAppAt(services, parseLocalTime('2027-01-14 08:00'));

    expect(within(getCard()).getByText('Today')).toBeOnTheScreen();
  });

  test.each([1, 1.5, 2, 2.625, 3, 4])('has 1200 × 1500 pixels at pixel ratio %d', async (scale) => {
    mockWindow({ scale });

    await renderShareCard();

    const { width, height } = StyleSheet.flatten(getCard().props.style);
    expect([Math.round(width * scale), Math.round(height * scale)]).toEqual([1200, 1500]);
  });

  test.each([
    [56, 80],
    [80, 67],
  ])('sets a title of %i characters at %i pixels', async (length, expectedPixelSize) => {
    const title = 'a'.repeat(length);
    mockWindow({ scale: 1 });

    await renderShareCard({ events: [{ ...BIRTHDAY, title }] });

    const { fontSize } = StyleSheet.flatten(screen.getByText(title).props.style);
    expect(Math.round(fontSize)).toBe(expectedPixelSize);
  });

  test('lets the system scale none of its texts', async () => {
    await renderShareCard();

    const scalingFlags = listCardTexts().map((text) => text.props.allowFontScaling);
    expect(scalingFlags).toEqual([false, false, false, false]);
  });

  test.each([
    ['the dark theme', {}, 'dark'],
    ['200% text', { fontScale: 2 }, 'light'],
    ['a narrow screen', { width: 320 }, 'light'],
  ])('looks the same with %s', async (_, dimensions, theme) => {
    await renderShareCard({ settings: { theme: 'light' } });
    const expectedAppearance = getCardAppearance();
    screen.unmount();
    mockWindow(dimensions);

    await renderShareCard({ settings: { theme } });

    expect(getCardAppearance()).toEqual(expectedAppearance);
  });
});

describe('Share', () => {
  test('hands over the card as a view that Android cannot flatten', async () => {
    const { services } = await renderShareCard();

    await pressControl('Share');

    expect(services.sharing.sharedViews.map(({ props }) => props)).toMatchObject([
      { role: 'img', collapsable: false },
    ]);
  });

  test('ignores a second press while the share sheet opens', async () => {
    const { services } = await renderShareCard();
    const shareSpy = jest.spyOn(services.sharing, 'shareViewAsImage');
    shareSpy.mockReturnValue(new Promise(() => {}));

    await pressControl('Share');
    await pressControl('Share');

    expect(shareSpy).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    const { services } = await renderShareCard();
    services.sharing.isFailing = true;

    await pressControl('Share');

    expect(screen.getByText(/^Couldn’t share the card/)).toBeOnTheScreen();
  });
});

test('a deleted event has no card', async () => {
  await renderShareCard({ events: [{ ...BIRTHDAY, deleted: true }] });

  expect(screen.getByText('Event not found')).toBeOnTheScreen();
});
