/** The props of the Icon of each swipe action. */
export const SWIPE_ICONS = {
  pass: { name: 'close', color: 'pass' },
  like: { name: 'heart', color: 'accentBright' },
  superlike: { name: 'star', color: 'superLike' },
};
