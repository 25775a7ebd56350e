const LEADING_HIGHLIGHT_PARTS = ['practice', 'timeline'];
const TRAILING_HIGHLIGHT_PARTS = ['prayer', 'diet'];
const MAX_HIGHLIGHT_COUNT = 3;

/** Returns the translation keys of what `profile` has in common with the viewer, by importance. */
export function listHighlightKeys(profile, viewerPriorities) {
  const listIdenticalPartKeys = parts =>
    profile.scoreBreakdown
      .filter(({ part, points, maxPoints }) => parts.includes(part) && points === maxPoints)
      .map(({ part }) => `discovery.highlights.${part}`);
  const sharedPriorityKeys = profile.priorities
    .filter(priority => viewerPriorities.includes(priority))
    .map(priority => `options.priorities.${priority}`);
  return [
    ...listIdenticalPartKeys(LEADING_HIGHLIGHT_PARTS),
    ...sharedPriorityKeys,
    ...listIdenticalPartKeys(TRAILING_HIGHLIGHT_PARTS),
  ].slice(0, MAX_HIGHLIGHT_COUNT);
}

/**
 * Rounds the points of `scoreBreakdown` so that they add up to the score. Rounding the running
 * total, rather than each part, leaves the parts that are already integers unchanged.
 */
export function roundBreakdown(scoreBreakdown) {
  let total = 0;
  return scoreBreakdown.map(entry => {
    const previousTotal = total;
    total += entry.points;
    return { ...entry, points: Math.round(total) - Math.round(previousTotal) };
  });
}
