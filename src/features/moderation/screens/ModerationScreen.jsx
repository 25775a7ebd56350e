import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SegmentedControl } from '../../../components/SegmentedControl.jsx';
import { SPACING } from '../../../constants/theme.js';
import { QueueView } from '../components/QueueView.jsx';
import { useReview } from '../hooks/useReview.js';
import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import { MAX_QUEUE_COUNT } from '@wiama/common/limits.js';

function formatTabLabel(title, itemCount) {
  if (!itemCount) {
    return title;
  }
  return itemCount < MAX_QUEUE_COUNT ? `${title} ${itemCount}` : `${title} ${MAX_QUEUE_COUNT - 1}+`;
}

export function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const review = useReview();
  const tabs = MODERATION_QUEUES.map(queue => ({
    value: queue,
    label: formatTabLabel(t(`moderation.queues.${queue}`), review.countsQuery.data?.[queue]),
  }));

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('moderation.title')}>
        <IconButton
          iconName="person-remove-outline"
          label={t('moderation.suspensions.title')}
          onPress={() => navigation.navigate('SuspendedMembers')}
        />
      </ScreenHeader>
      <SegmentedControl
        variant="inverse"
        options={tabs}
        value={review.queue}
        onChange={review.selectQueue}
        style={styles.tabs}
      />
      <QueueView review={review} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.m, marginTop: SPACING.xs },
});
