import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/lists/MemberRow.jsx';
import { PagedListScreen } from '../../../components/lists/PagedListScreen.jsx';
import { useBlocks } from '../api.js';
import { UnblockSheet } from '../components/UnblockSheet.jsx';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const blocksQuery = useBlocks();
  const [selectedBlock, setSelectedBlock] = useState(null);

  return (
    <PagedListScreen
      title={t('safety.blocked.title')}
      introduction={t('safety.blocked.intro')}
      emptyState={{
        iconName: 'ban-outline',
        title: t('safety.blocked.emptyTitle'),
        message: t('safety.blocked.emptyMessage'),
      }}
      query={blocksQuery}
      getRowKey={block => block.blockedId}
      renderRow={block => (
        <MemberRow
          name={block.firstName}
          details={[t('safety.blocked.since', { date: new Date(block.createdAt) })]}
          action={{ label: t('safety.unblock.action'), onPress: () => setSelectedBlock(block) }}
        />
      )}
    >
      {selectedBlock && (
        <UnblockSheet block={selectedBlock} onClose={() => setSelectedBlock(null)} />
      )}
    </PagedListScreen>
  );
}
