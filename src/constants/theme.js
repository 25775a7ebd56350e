// Gradients and card tints are the same in both palettes. Other colours are in theme/palettes.js.
export const GRADIENTS = {
  brand: ['#DC324E', '#8A2387'],
  cardShade: ['rgba(27, 16, 32, 0)', 'rgba(27, 16, 32, 0.88)'],
  photoShade: ['rgba(27, 16, 32, 0)', 'rgba(27, 16, 32, 0.62)', 'rgba(27, 16, 32, 0.92)'],
  premiumHero: ['#8A2387', '#1B1020'],
  guardian: ['#105C62', '#1B1020'],
  placeholders: [
    ['#F5B7AC', '#C2598A'],
    ['#D5C1EF', '#8B55B8'],
    ['#BCE0D5', '#5C9BAA'],
    ['#FADBA9', '#D98363'],
  ],
};

export const CARD_TINTS = ['#70206C', '#9E2248', '#105C62', '#3A3084'];

export const SPACING = { xs: 4, s: 8, sm: 12, m: 16, l: 24, xl: 32, xxl: 40 };

export const RADII = { tile: 12, control: 16, group: 18, card: 24, sheet: 32, pill: 999 };

export const SIZES = { button: 56, headerButton: 48, touchTarget: 44 };

export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

export const TEXT_STYLES = {
  brand: { fontFamily: FONTS.extraBold, fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  smallTitle: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  tagline: { fontFamily: FONTS.regular, fontSize: 20, lineHeight: 27 },
  quotation: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondaryBold: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const SHADOWS = {
  control: { boxShadow: '0 4px 14px rgba(27, 16, 32, 0.12)' },
  card: { boxShadow: '0 8px 24px rgba(27, 16, 32, 0.18)' },
  accent: { boxShadow: '0 8px 20px rgba(233, 64, 87, 0.35)' },
};
