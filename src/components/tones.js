import { COLORS } from '../constants/theme.js';

/** The background and text colours of a Badge or a Notice. */
export const TONES = {
  accent: { backgroundColor: COLORS.tint, color: COLORS.accent },
  solid: { backgroundColor: COLORS.accent, color: COLORS.white },
  neutral: { backgroundColor: COLORS.groupedBackground, color: COLORS.textSecondary },
  success: { backgroundColor: COLORS.successTint, color: COLORS.success },
  warning: { backgroundColor: COLORS.warningTint, color: COLORS.warning },
  destructive: { backgroundColor: COLORS.destructiveTint, color: COLORS.destructive },
  superLike: { backgroundColor: COLORS.superLike, color: COLORS.white },
  darkOverlay: { backgroundColor: COLORS.darkOverlay, color: COLORS.white },
  lightOverlay: { backgroundColor: COLORS.lightOverlay, color: COLORS.white },
};
