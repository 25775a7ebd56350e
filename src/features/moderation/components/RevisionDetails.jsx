import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { describeRejection } from '../../profile/describeRejection.js';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoComparison } from './PhotoComparison.jsx';
import { ProfileFields } from './ProfileFields.jsx';

function HiddenProfileDetails({ hiddenProfile }) {
  const { t } = useTranslation();
  const { reason, note, rejectedFields, hiddenAt, photos, verifiedSelfie } = hiddenProfile;
  const labels = photos.map(({ isNew }, index) =>
    t(`moderation.photo.${isNew ? 'added' : 'unchanged'}`, { number: index + 1 }),
  );
  return (
    <>
      <Notice
        tone="destructive"
        iconName="eye-off-outline"
        title={t('moderation.profile.hiddenSince', { date: new Date(hiddenAt) })}
        message={describeRejection({ rejectReason: reason, rejectNote: note, rejectedFields })}
      />
      <PhotoComparison photos={photos} labels={labels} verifiedSelfie={verifiedSelfie} />
    </>
  );
}

export function RevisionDetails({ item }) {
  const { t } = useTranslation();
  const { labels, submitted, approved, hiddenProfile } = item;
  return (
    <>
      <LabelBadges labels={labels}>
        {!hiddenProfile && (
          <Badge label={t(approved ? 'moderation.profile.edited' : 'moderation.profile.new')} />
        )}
      </LabelBadges>
      {hiddenProfile && <HiddenProfileDetails hiddenProfile={hiddenProfile} />}
      <ProfileFields values={submitted} previousValues={approved} />
    </>
  );
}
