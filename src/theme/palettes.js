// Tokens whose surface is the same in both palettes: filled controls, photos and gradients.
const SHARED_COLORS = {
  accentFill: '#CC2840',
  accentFillDeep: '#9B1E32',
  successFill: '#1B7649',
  destructiveFill: '#B91C1C',
  superLikeFill: '#7C3AED',
  onFill: '#FFFFFF',

  // "On dark" covers darkSurface, banner, a shaded photo and a gradient.
  darkSurface: '#1B1020',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D9D2DC',
  accentOnDark: '#FF8FA0',
  successOnDark: '#7BE0A4',
  warningOnDark: '#FDE68A',
  premiumOnDark: '#FDE68A',

  // A white chip or button on a photo or a gradient.
  lightSurface: '#FFFFFF',
  onLight: '#111111',
  accentOnLight: '#CC2840',
  successOnLight: '#1B7649',

  scrim: 'rgba(27, 16, 32, 0.5)',
  darkOverlay: 'rgba(27, 16, 32, 0.66)',
  lightOverlay: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  backgroundTransparent: 'rgba(255, 255, 255, 0)',
  groupedBackground: '#F7F7F7',
  launchBackground: '#CC2840',
  card: '#FFFFFF',
  fill: '#F2F2F4',
  fillSubtle: '#F7F7F7',
  banner: '#1B1020',
  backdrop: 'rgba(27, 16, 32, 0.5)',
  inverse: '#1B1020',
  onInverse: '#FFFFFF',

  separator: '#F2F2F4',
  border: '#E8E8E8',
  borderStrong: '#8A8A8F',

  text: '#111111',
  textSecondary: '#666666',

  accent: '#CC2840',
  accentBright: '#E94057',
  accentTint: '#FFF0F3',
  accentTintStrong: '#FFE1E7',
  accentDisabled: '#FF8FA0',
  success: '#1B7649',
  successTint: '#E3F5EA',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  destructive: '#B91C1C',
  destructiveTint: '#FEECEC',
  pass: '#D9581E',
  superLike: '#7C3AED',
  superLikeTint: '#F4EEFD',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#150E19',
  backgroundTransparent: 'rgba(21, 14, 25, 0)',
  groupedBackground: '#150E19',
  launchBackground: '#150E19',
  card: '#231A29',
  fill: '#2C2233',
  fillSubtle: '#2C2233',
  banner: '#382D40',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  inverse: '#F6F1F7',
  onInverse: '#150E19',

  separator: '#382D40',
  border: '#382D40',
  borderStrong: '#8D8194',

  text: '#F6F1F7',
  textSecondary: '#B5AABB',

  accent: '#FF8FA0',
  accentBright: '#E94057',
  accentTint: '#3A1C29',
  accentTintStrong: '#522335',
  accentDisabled: '#A65A6B',
  success: '#7BE0A4',
  successTint: '#15301F',
  warning: '#FDE68A',
  warningTint: '#382A10',
  destructive: '#FF8A80',
  destructiveTint: '#3F1A1C',
  pass: '#F0763C',
  superLike: '#A982FA',
  superLikeTint: '#241838',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };
