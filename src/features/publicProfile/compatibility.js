import { compareMarriagePlans } from '@wiama/common/marriagePlans.js';

// From this fraction of its points, a part is a similarity: one level of practice apart, or one
// shared priority.
const MIN_SIMILAR_FRACTIONS = { practice: 0.75, timeline: 1, priorities: 0.2, prayer: 1, diet: 1 };
const MAX_SIMILARITY_COUNT = 2;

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

function formatList(t, items) {
  return items.length === 1
    ? items[0]
    : t('discovery.breakdown.list', {
        items: items.slice(0, -1).join(', '),
        lastItem: items.at(-1),
      });
}

/** Returns the sentences that name the main similarities in a profile's score, and every difference. */
export function explainScore(t, { scoreBreakdown, marriageTimeline }) {
  const fractions = Object.fromEntries(
    scoreBreakdown.map(({ part, points, maxPoints }) => [part, points / maxPoints]),
  );
  const parts = Object.keys(MIN_SIMILAR_FRACTIONS);

  function describeSimilarity(part) {
    const degree = fractions[part] === 1 ? 'same' : 'close';
    return t(`discovery.breakdown.similarities.${part}.${degree}`, { context: marriageTimeline });
  }

  const similarities = parts
    .filter(part => fractions[part] >= MIN_SIMILAR_FRACTIONS[part])
    .slice(0, MAX_SIMILARITY_COUNT)
    .map(describeSimilarity);
  const differences = parts
    .filter(part => fractions[part] < MIN_SIMILAR_FRACTIONS[part])
    .map(part => t(`discovery.breakdown.differences.${part}`));

  return [
    similarities.length > 0 &&
      t('discovery.breakdown.similar', { list: formatList(t, similarities) }),
    differences.length > 0 &&
      t('discovery.breakdown.different', { list: formatList(t, differences) }),
    fractions.preferences < 1 && t('discovery.breakdown.unmetFilters'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a text such as "4 agree · 1 to discuss", or '' if no question can be compared. */
export function summarizePlans(t, viewerPlans, plans) {
  return Object.entries(compareMarriagePlans(viewerPlans, plans))
    .filter(([, questions]) => questions.length > 0)
    .map(([name, questions]) => t(`discovery.plans.${name}`, { count: questions.length }))
    .join(' · ');
}
