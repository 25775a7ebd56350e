import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { useAccount } from '../../account/api.js';

const TONES_BY_STATUS = { rejected: 'destructive', unsent: 'neutral' };

function findReviewStatus(profile, field) {
  const { moderation, revisionStatus, rejectedFields, unpublishedFields } = profile;
  if (rejectedFields.includes(field)) {
    return 'rejected';
  }
  // Without an approved version, the whole profile is reviewed, and not only what has changed.
  if (moderation !== 'approved' || !unpublishedFields.includes(field)) {
    return null;
  }
  if (revisionStatus !== 'rejected') {
    return revisionStatus;
  }
  const hasRejectedItem = rejectedFields.some(name => name.startsWith(`${field}.`));
  return hasRejectedItem ? null : 'unsent';
}

/** Says why other members do not see the member's answer to `field` yet, or renders nothing. */
export function ReviewBadge({ field }) {
  const { t } = useTranslation();
  const status = useAccount(account => findReviewStatus(account.profile, field));
  return (
    status && (
      <Badge
        label={t(`profile.revision.statuses.${status}`)}
        tone={TONES_BY_STATUS[status] ?? 'warning'}
        style={styles.badge}
      />
    )
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', paddingVertical: 2 },
});
