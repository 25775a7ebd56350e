import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/lists/MemberRow.jsx';
import { PagedListScreen } from '../../../components/lists/PagedListScreen.jsx';
import { useOptions } from '../../../i18n/useOptions.js';
import { ReinstateSheet } from '../components/ReinstateSheet.jsx';
import { useSuspensions } from '../suspensionApi.js';

function SuspensionRow({ suspension, onReinstate }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const name = suspension.firstName ?? t('moderation.unnamedMember');
  return (
    <MemberRow
      name={name}
      details={[
        getOptionLabel('moderationReason', suspension.reason),
        suspension.note,
        t('moderation.suspensions.since', { date: new Date(suspension.suspendedAt) }),
        suspension.isDeleted && t('moderation.memberStatus.deleted'),
      ]}
      action={{
        label: t('moderation.suspensions.reinstate'),
        onPress: () => onReinstate({ userId: suspension.userId, name }),
      }}
    />
  );
}

export function SuspendedMembersScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.suspensions' });
  const suspensionsQuery = useSuspensions();
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <PagedListScreen
      title={t('title')}
      introduction={t('intro')}
      emptyState={{
        iconName: 'people-outline',
        title: t('emptyTitle'),
        message: t('emptyMessage'),
      }}
      query={suspensionsQuery}
      getRowKey={suspension => suspension.userId}
      renderRow={suspension => (
        <SuspensionRow suspension={suspension} onReinstate={setSelectedMember} />
      )}
    >
      {selectedMember && (
        <ReinstateSheet {...selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </PagedListScreen>
  );
}
