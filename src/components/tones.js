/** The background and text tokens of a Badge or a Notice. */
export const TONES = {
  accent: { backgroundColor: 'accentTint', color: 'accent' },
  solid: { backgroundColor: 'accentFill', color: 'onFill' },
  neutral: { backgroundColor: 'fillSubtle', color: 'textSecondary' },
  success: { backgroundColor: 'successTint', color: 'success' },
  warning: { backgroundColor: 'warningTint', color: 'warning' },
  destructive: { backgroundColor: 'destructiveTint', color: 'destructive' },
  superLike: { backgroundColor: 'superLikeFill', color: 'onFill' },
  inverse: { backgroundColor: 'inverse', color: 'onInverse' },
  light: { backgroundColor: 'lightSurface', color: 'onLight' },
  lightSuccess: { backgroundColor: 'lightSurface', color: 'successOnLight' },
  darkOverlay: { backgroundColor: 'darkOverlay', color: 'onDark' },
  lightOverlay: { backgroundColor: 'lightOverlay', color: 'onDark' },
};
