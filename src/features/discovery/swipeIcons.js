import { COLORS } from '../../constants/theme.js';

/** The props of the Icon of each swipe action. */
export const SWIPE_ICONS = {
  pass: { name: 'close', color: COLORS.pass },
  like: { name: 'heart', color: COLORS.accentBright },
  superlike: { name: 'star', color: COLORS.superLike },
};
