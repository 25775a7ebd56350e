import { createProfile } from '../../../test/fixtures/discovery.js';
import { i18n } from '../../i18n/i18n.js';
import { getCardLayout } from './cardLayout.js';
import { explainScore, roundBreakdown, summarizePlans } from './compatibility.js';
import { findQuotation } from './quotation.js';

const MAX_POINTS = {
  practice: 35,
  priorities: 20,
  timeline: 15,
  prayer: 10,
  diet: 5,
  preferences: 15,
};

function roundPoints(pointsByPart) {
  return roundBreakdown(pointsByPart.map(points => ({ points }))).map(entry => entry.points);
}

/** A part that `pointsByPart` omits has its maximum. */
function explainPoints(pointsByPart, locale = 'en') {
  const scoreBreakdown = Object.entries(MAX_POINTS).map(([part, maxPoints]) => ({
    part,
    maxPoints,
    points: pointsByPart[part] ?? maxPoints,
  }));
  return explainScore(i18n.getFixedT(locale), { scoreBreakdown, marriageTimeline: 'under_1y' });
}

describe('roundBreakdown', () => {
  it('adds up to a score of 42 where rounding each part would give 43', () => {
    expect(roundPoints([17.5, 10, 7, 0, 0, 7.5])).toEqual([18, 10, 7, 0, 0, 7]);
  });

  it('keeps full and empty parts that follow a fraction', () => {
    expect(roundPoints([26.25, 20 / 3, 15, 0, 5, 15])).toEqual([26, 7, 15, 0, 5, 15]);
  });
});

describe('explainScore', () => {
  it.each([
    [
      { diet: 0 },
      'You share the same level of practice and both hope to marry within a year. You differ on diet.',
    ],
    [
      { practice: 26.25, priorities: 4, timeline: 7 },
      'You have a similar level of practice and share some of your priorities. You differ on when to marry.',
    ],
    [
      { practice: 17.5, priorities: 0, timeline: 0, prayer: 0, diet: 0 },
      'You differ on practice, when to marry, priorities, prayer and diet.',
    ],
  ])('describes %j', (pointsByPart, expectedText) => {
    expect(explainPoints(pointsByPart)).toBe(expectedText);
  });

  it('mentions an unmet filter', () => {
    expect(explainPoints({ preferences: 7.5 })).toMatch(/doesn’t meet all your filters\.$/);
  });

  it('joins French clauses', () => {
    expect(explainPoints({ prayer: 0, diet: 0 }, 'fr')).toBe(
      'Vous avez la même pratique et envisagez le mariage d’ici un an. Vos réponses diffèrent sur la prière et l’alimentation.',
    );
  });
});

describe('summarizePlans', () => {
  it.each([
    [{ children: 'yes', work: 'either', location: 'abroad' }, '2 agree · 1 to discuss'],
    [{ children: 'yes' }, '1 agrees'],
    [{ wedding: 'small' }, ''],
  ])('summarizes %j as "%s"', (plans, expectedText) => {
    const viewerPlans = { children: 'yes', work: 'both_work', location: 'stay' };

    expect(summarizePlans(i18n.getFixedT('en'), viewerPlans, plans)).toBe(expectedText);
  });
});

describe('findQuotation', () => {
  it('prefers the first prompt to the bio', () => {
    const prompts = [{ answer: 'First' }, { answer: 'Second' }];

    expect(findQuotation({ prompts, bio: 'Bio' })).toEqual({ answer: 'First' });
  });

  it('keeps the paragraphs of a bio, without its blank lines', () => {
    expect(findQuotation({ prompts: [], bio: 'One.\n\nTwo.' })).toEqual({ answer: 'One.\nTwo.' });
  });

  it('returns null without a prompt or bio', () => {
    expect(findQuotation({ prompts: [], bio: '' })).toBeNull();
  });
});

describe('getCardLayout', () => {
  // A card is about 530 points high on a 390×844 screen, and 370 on a 360×640 one.
  it.each([
    [530, 1, { quotationLineCount: 5, chipRowCount: 2, hasPlans: true }],
    [370, 1, { quotationLineCount: 3, chipRowCount: 1, hasPlans: true }],
    [530, 2, { quotationLineCount: 3, chipRowCount: 0, hasPlans: true }],
    [370, 2, { quotationLineCount: 2, chipRowCount: 0, hasPlans: false }],
    [220, 2, { quotationLineCount: 0, chipRowCount: 0, hasPlans: false }],
  ])('at height %d and fontScale %d is %j', (height, fontScale, expectedLayout) => {
    expect(getCardLayout(createProfile(), { height, fontScale })).toMatchObject(expectedLayout);
  });

  it('drops the chips of a small card for the Super Like badge', () => {
    const profile = createProfile({ hasSuperLikedViewer: true });

    expect(getCardLayout(profile, { height: 370, fontScale: 1 })).toMatchObject({
      hasSuperLike: true,
      chipRowCount: 0,
    });
  });

  it.each([
    { height: 370, fontScale: 1 },
    { height: 530, fontScale: 2 },
    { height: 220, fontScale: 2 },
  ])("keeps one chip row for the guardian's badge at %j", dimensions => {
    const profile = createProfile({ isGuardianInvolved: true, hasSuperLikedViewer: true });

    expect(getCardLayout(profile, dimensions).chipRowCount).toBe(1);
  });

  it.each([
    ['Lyon', 1, { hasInlineProfession: true, hasProfessionLine: false }],
    ['Villefranche-sur-Saône', 1, { hasInlineProfession: false, hasProfessionLine: true }],
    ['Villefranche-sur-Saône', 2, { hasInlineProfession: false, hasProfessionLine: false }],
  ])('positions the profession for %s at fontScale %d', (city, fontScale, expectedLayout) => {
    const profile = createProfile({ profession: 'Pharmacist', city });

    expect(getCardLayout(profile, { height: 370, fontScale })).toMatchObject(expectedLayout);
  });
});
