import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { MemberRow } from '../../../components/lists/MemberRow.jsx';
import { PagedListScreen } from '../../../components/lists/PagedListScreen.jsx';
import { usePastMatches } from '../api.js';
import { ReportSheet } from '../components/ReportSheet.jsx';
import { ENDED_MATCH_RETENTION_DAYS } from '@wiama/common/limits.js';

function PastMatchRow({ match, onReport }) {
  const { t } = useTranslation();
  const { userId, gender, matchedAt, endedAt } = match;
  const firstName = match.firstName ?? t('safety.formerMember');
  const details = [
    t('safety.pastMatches.matched', { date: new Date(matchedAt) }),
    t('safety.pastMatches.ended', { date: new Date(endedAt) }),
  ];

  if (match.isReported) {
    const label = t('safety.pastMatches.reported', { context: gender });
    return (
      <MemberRow name={firstName} details={details}>
        <Badge tone="success" iconName="checkmark" label={label} />
      </MemberRow>
    );
  }
  const action = {
    label: t('safety.pastMatches.report'),
    onPress: () => onReport({ userId, firstName, gender }),
  };
  return <MemberRow name={firstName} details={details} action={action} />;
}

export function PastMatchesScreen() {
  const { t } = useTranslation();
  const pastMatchesQuery = usePastMatches();
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <PagedListScreen
      title={t('safety.pastMatches.title')}
      introduction={t('safety.pastMatches.intro', { days: ENDED_MATCH_RETENTION_DAYS })}
      emptyState={{
        iconName: 'time-outline',
        title: t('safety.pastMatches.emptyTitle'),
        message: t('safety.pastMatches.emptyMessage', { days: ENDED_MATCH_RETENTION_DAYS }),
      }}
      query={pastMatchesQuery}
      getRowKey={match => match.id}
      renderRow={match => <PastMatchRow match={match} onReport={setSelectedMember} />}
    >
      {selectedMember && (
        <ReportSheet
          member={selectedMember}
          context="profile"
          onClose={() => setSelectedMember(null)}
        />
      )}
    </PagedListScreen>
  );
}
