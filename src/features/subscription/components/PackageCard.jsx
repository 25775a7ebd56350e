import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatPrice, getMonthlyPrice } from '../pricing.js';

/** One package. The billed price is its largest text, as the stores' review rules require. */
export function PackageCard({ storePackage, savingPercent, isSelected, onPress }) {
  const { t, i18n } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { monthCount, price, currencyCode } = storePackage;
  const duration = t('subscription.duration', { count: monthCount });
  const billedPrice = formatPrice(price, currencyCode, i18n.language);
  const monthlyDetail = t('subscription.monthlyDetail', {
    context: monthCount === 1 ? 'singleMonth' : undefined,
    price: formatPrice(getMonthlyPrice(storePackage), currencyCode, i18n.language),
  });
  const saving = savingPercent > 0 ? t('subscription.saving', { percent: savingPercent }) : null;

  return (
    <Touchable
      role="radio"
      label={[duration, billedPrice, monthlyDetail, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {saving && <Badge tone="solid" label={saving} style={styles.saving} />}
      <AppText variant="bodyBold">{duration}</AppText>
      <AppText variant="smallTitle" numberOfLines={1} adjustsFontSizeToFit>
        {billedPrice}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {monthlyDetail}
      </AppText>
    </Touchable>
  );
}

const createStyles = colors => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingHorizontal: SPACING.s,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  saving: { position: 'absolute', top: -13, paddingVertical: SPACING.xs },
});
