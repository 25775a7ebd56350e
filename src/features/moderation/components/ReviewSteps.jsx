import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { SPACING } from '../../../constants/theme.js';

const BADGES_BY_STATUS = {
  approved: { tone: 'success', iconName: 'checkmark' },
  rejected: { tone: 'warning', iconName: 'close' },
  current: { tone: 'inverse' },
  waiting: { tone: 'neutral' },
};

/** The result of listReviewSteps. */
export function ReviewSteps({ steps }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.steps' });
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ queue, position, status }, index) => {
        const label = queue === 'photos' ? t('photos', { number: position + 1 }) : t(queue);
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${label}, ${t(`statuses.${status}`)}`}
          >
            <Badge label={label} {...BADGES_BY_STATUS[status]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
