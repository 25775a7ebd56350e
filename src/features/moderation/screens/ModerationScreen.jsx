import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SegmentedControl } from '../../../components/SegmentedControl.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useQueueCounts, useQueueReloader } from '../api.js';
import { QueueView } from '../components/QueueView.jsx';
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
  const { data: counts } = useQueueCounts();
  const reloadQueue = useQueueReloader();
  const [selectedQueue, setSelectedQueue] = useState(MODERATION_QUEUES[0]);
  const tabs = MODERATION_QUEUES.map(queue => ({
    value: queue,
    label: formatTabLabel(t(`moderation.queues.${queue}`), counts?.[queue]),
  }));

  function selectQueue(queue) {
    setSelectedQueue(queue);
    reloadQueue(queue);
  }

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
        options={tabs}
        value={selectedQueue}
        onChange={selectQueue}
        style={styles.tabs}
      />
      <QueueView
        key={selectedQueue}
        queue={selectedQueue}
        onReload={() => reloadQueue(selectedQueue)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.m, marginTop: SPACING.xs },
});
