import { getLineHeight } from '../../components/AppText.jsx';
import { SPACING } from '../../constants/theme.js';
import { SCORE_RING_SIZE } from './components/ScoreRing.jsx';

export const CARD_GAP = SPACING.sm;
export const CHIP_GAP = SPACING.xs + 2;

const BADGE_PADDING = SPACING.sm;
const MIN_HEIGHT_FOR_LARGE_QUOTATION = 440;
const PHOTO_STEP_HEIGHT = 44;
// The characters of the profession and the city that fit beside the score on a 360-point screen.
const MAX_SHARED_LINE_LENGTH = 27;

// The optional parts, by decreasing priority. Each 'photo' reserves more of the photo.
// prettier-ignore
const OPTIONAL_PARTS = [
  'superLike', 'quotationTitle', 'quotationLine', 'quotationLine', 'plans', 'professionLine',
  'photo', 'quotationLine', 'firstChipRow', 'photo', 'quotationLine', 'secondChipRow',
  'quotationLine',
];

/**
 * Returns the parts of `profile` that fit a card of `height` points at `fontScale`. The distance,
 * name, age, city and score are always shown, as is the chip row that starts with a guardian's badge.
 */
export function getCardLayout(profile, { height, fontScale }) {
  const { profession, city, hasSuperLikedViewer, isGuardianInvolved } = profile;
  const hasInlineProfession =
    (profession.length + city.length) * fontScale <= MAX_SHARED_LINE_LENGTH;
  const measureLine = variant => getLineHeight(variant, fontScale);
  const badgeHeight = measureLine('captionBold') + BADGE_PADDING;
  const badgeRowHeight = badgeHeight + CARD_GAP;
  const quotationVariant =
    height / fontScale >= MIN_HEIGHT_FOR_LARGE_QUOTATION ? 'quotation' : 'headline';
  const heightByPart = {
    superLike: hasSuperLikedViewer ? badgeRowHeight : 0,
    quotationTitle: measureLine('secondaryBold') + SPACING.xs + CARD_GAP,
    quotationLine: measureLine(quotationVariant),
    plans: measureLine('secondaryBold') + 2 * CARD_GAP,
    professionLine: hasInlineProfession ? 0 : measureLine('body'),
    firstChipRow: isGuardianInvolved ? 0 : badgeRowHeight,
    secondChipRow: badgeRowHeight,
    photo: PHOTO_STEP_HEIGHT,
  };
  const headingHeight = Math.max(SCORE_RING_SIZE, measureLine('title') + measureLine('body'));
  const requiredBadgeRowCount = isGuardianInvolved ? 2 : 1;

  let usedHeight = 2 * SPACING.m + requiredBadgeRowCount * badgeRowHeight + headingHeight;
  const parts = OPTIONAL_PARTS.filter(part => {
    usedHeight += heightByPart[part];
    return usedHeight <= height;
  });
  const countParts = name => parts.filter(part => part === name).length;

  return {
    quotationVariant,
    quotationLineCount: countParts('quotationLine'),
    chipRowCount:
      (isGuardianInvolved ? 1 : countParts('firstChipRow')) + countParts('secondChipRow'),
    hasSuperLike: hasSuperLikedViewer && parts.includes('superLike'),
    hasInlineProfession,
    hasProfessionLine: !hasInlineProfession && parts.includes('professionLine'),
    hasPlans: parts.includes('plans'),
    badgeHeight,
  };
}
