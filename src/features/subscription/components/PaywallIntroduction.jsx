import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BrandMark } from '../../../components/BrandMark.jsx';
import { SPACING } from '../../../constants/theme.js';
import { BenefitList } from './BenefitList.jsx';
import { FREE_DAILY_DISCOVERY_LIMIT } from '@wiama/common/limits.js';

/** The title, the headline for `reason` and the benefits. `isCompact` suits a short screen. */
export function PaywallIntroduction({ reason, isCompact }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.titles}>
        {!isCompact && (
          <BrandMark size={76} starColor="accentFill" ringColor="onFill" style={styles.mark} />
        )}
        <AppText role="heading" variant="title" isCentered>
          {t('subscription.title')}
        </AppText>
        <AppText variant={isCompact ? 'secondary' : 'body'} color="textSecondary" isCentered>
          {t(`subscription.headlines.${reason}`, { limit: FREE_DAILY_DISCOVERY_LIMIT })}
        </AppText>
      </View>
      <BenefitList highlightedBenefit={reason} isCompact={isCompact} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { alignItems: 'center', gap: SPACING.xs },
  mark: { marginBottom: SPACING.xs },
});
