import { getLineHeight } from '../../components/AppText.jsx';
import { SPACING } from '../../constants/theme.js';
import { SCORE_RING_SIZE } from './components/ScoreRing.jsx';

export const CARD_GAP = SPACING.sm;
export const CHIP_GAP = SPACING.xs + 2;

const BADGE_PADDING = SPACING.sm;
const MIN_HEIGHT_FOR_LARGE_QUOTATION = 440;
const PHOTO_STEP_HEIGHT = 44;

// The optional parts, by decreasing priority. Each 'photo' reserves more of the photo.
// prettier-ignore
const OPTIONAL_PARTS = [
  'quotationTitle', 'quotationLine', 'quotationLine', 'plans', 'photo', 'quotationLine', 'chipRow',
  'photo', 'quotationLine', 'chipRow', 'quotationLine',
];

/**
 * Returns the optional content that fits a card of `height` points at `fontScale`. The distance,
 * name, age, city and score are always shown.
 */
export function getCardLayout({ height, fontScale, hasSuperLike }) {
  const measureLine = variant => getLineHeight(variant, fontScale);
  const badgeHeight = measureLine('captionBold') + BADGE_PADDING;
  const quotationVariant =
    height / fontScale >= MIN_HEIGHT_FOR_LARGE_QUOTATION ? 'quotation' : 'headline';
  const heightByPart = {
    quotationTitle: measureLine('secondaryBold') + SPACING.xs + CARD_GAP,
    quotationLine: measureLine(quotationVariant),
    plans: measureLine('secondaryBold') + 2 * CARD_GAP,
    chipRow: badgeHeight + CARD_GAP,
    photo: PHOTO_STEP_HEIGHT,
  };
  const headingHeight = Math.max(SCORE_RING_SIZE, measureLine('title') + measureLine('body'));
  const badgeRowCount = hasSuperLike ? 2 : 1;

  let usedHeight = 2 * SPACING.m + badgeRowCount * (badgeHeight + CARD_GAP) + headingHeight;
  const parts = OPTIONAL_PARTS.filter(part => {
    usedHeight += heightByPart[part];
    return usedHeight <= height;
  });
  const countParts = name => parts.filter(part => part === name).length;

  return {
    quotationVariant,
    quotationLineCount: countParts('quotationLine'),
    chipRowCount: countParts('chipRow'),
    hasPlans: parts.includes('plans'),
    badgeHeight,
  };
}
