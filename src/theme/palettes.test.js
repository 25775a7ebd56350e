import { processColor } from 'react-native';
import { TONES } from '../components/tones.js';
import { CARD_TINTS, GRADIENTS } from '../constants/theme.js';
import { PALETTES } from './palettes.js';

// WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const WHITE = '#FFFFFF';
const SURFACES = ['background', 'groupedBackground', 'card', 'fill', 'fillSubtle'];
const TINTS = ['accentTint', 'successTint', 'warningTint', 'destructiveTint', 'superLikeTint'];
const FILLS = ['accentFill', 'accentFillDeep', 'successFill', 'destructiveFill', 'superLikeFill'];
const ON_DARK_TOKENS = [
  'onDark',
  'onDarkSecondary',
  'accentOnDark',
  'successOnDark',
  'warningOnDark',
  'premiumOnDark',
];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const TEXT_PAIRS = [
  ...listPairs(['text', 'textSecondary'], [...SURFACES, ...TINTS, 'accentTintStrong']),
  ...listPairs(
    ['accent', 'success', 'warning', 'destructive', 'superLike'],
    [...SURFACES, ...TINTS],
  ),
  ...listPairs(['onFill'], FILLS),
  ...listPairs(ON_DARK_TOKENS, ['darkSurface', 'banner']),
  ...listPairs(['onLight', 'accentOnLight', 'successOnLight'], ['lightSurface']),
  ['onInverse', 'inverse'],
];
const ICON_PAIRS = listPairs(['accentBright', 'pass', 'borderStrong'], [...SURFACES, 'accentTint']);
const HERO_COLORS = new Set([...CARD_TINTS, ...GRADIENTS.premiumHero, ...GRADIENTS.guardian]);
const HERO_PAIRS = listPairs(['onDark', 'onDarkSecondary', 'premiumOnDark'], [...HERO_COLORS]);

/** Returns the alpha, red, green and blue of `color`, each from 0 to 1. */
function parseColor(color) {
  const argb = processColor(color);
  if (typeof argb !== 'number') {
    throw new Error(`color must be a CSS colour, received ${color}`);
  }
  return [24, 16, 8, 0].map(shift => ((argb >>> shift) & 255) / 255);
}

/** Returns the relative luminance of `color` drawn over the opaque `baseColor`. */
function getLuminance(color, baseColor = color) {
  const [alpha, ...channels] = parseColor(color);
  const [, ...baseChannels] = parseColor(baseColor);
  const [red, green, blue] = channels
    .map((channel, index) => alpha * channel + (1 - alpha) * baseChannels[index])
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio. `baseColor` is behind a translucent `backgroundColor`. */
function getContrast(color, backgroundColor, baseColor) {
  const luminances = [getLuminance(color), getLuminance(backgroundColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('getContrast of %s on white is %d', (color, expectedContrast) => {
  expect(getContrast(color, WHITE)).toBeCloseTo(expectedContrast);
});

it('defines the same tokens in both palettes', () => {
  expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light));
});

describe.each(Object.entries(PALETTES))('contrast in the %s palette', (_paletteName, colors) => {
  it.each(TEXT_PAIRS)('is 4.5 or more for %s on %s', (token, backgroundToken) => {
    const contrast = getContrast(colors[token], colors[backgroundToken]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(ICON_PAIRS)('is 3 or more for an icon in %s on %s', (token, backgroundToken) => {
    const contrast = getContrast(colors[token], colors[backgroundToken]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });

  it.each(HERO_PAIRS)('is 4.5 or more for %s on a card or hero in %s', (token, heroColor) => {
    expect(getContrast(colors[token], heroColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(listPairs(Object.keys(TONES), CARD_TINTS))(
    'is 4.5 or more for the tone %s on a card in %s',
    (tone, cardTint) => {
      const { color, backgroundColor } = TONES[tone];

      const contrast = getContrast(colors[color], colors[backgroundColor], cardTint);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('is 4.5 or more for onDark on darkOverlay above a white photo', () => {
    const contrast = getContrast(colors.onDark, colors.darkOverlay, WHITE);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRADIENTS.brand)('is 4.5 or more for onFill on the brand gradient at %s', stopColor => {
    expect(getContrast(colors.onFill, stopColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
