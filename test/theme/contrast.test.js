import { CATEGORIES } from '../../src/domain/events/categories';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/themes';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `layers`, painted from first to last. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((value, index) => value * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextCases({ colors, categories }) {
  const colorCases = [
    ...['text', 'secondaryText', 'accent', 'danger', 'success'].flatMap((name) => [
      [name, 'background'],
      [name, 'surface'],
    ]),
    ['accent', 'surface', 'accentTint'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['onMilestone', 'milestone'],
  ].map(([text, ...layers]) => [
    `${text} on ${layers.at(-1)}`,
    colors[text],
    layers.map((name) => colors[name]),
  ]);

  const categoryCases = CATEGORIES.flatMap((name) => {
    const { text, tint, heroEnd } = categories[name];
    return [
      [`${name} text on its tint`, text, [colors.surface, tint]],
      [`secondaryText on the ${name} tint`, colors.secondaryText, [colors.surface, tint]],
      [`onHero on the lightest part of the ${name} hero`, colors.onHero, [heroEnd]],
    ];
  });
  return [...colorCases, ...categoryCases];
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('in the %s theme', (_, theme) => {
  test.each(listTextCases(theme))(
    '%s has a contrast of at least 4.5',
    (name, textColor, layers) => {
      expect(getContrastRatio(textColor, layers)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
