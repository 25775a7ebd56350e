import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { LabelBadges } from './LabelBadges.jsx';
import { ProfileFields } from './ProfileFields.jsx';

export function RevisionDetails({ item }) {
  const { t } = useTranslation();
  const { labels, submitted, approved } = item;
  return (
    <>
      <LabelBadges labels={labels}>
        <Badge label={t(approved ? 'moderation.profile.edited' : 'moderation.profile.new')} />
      </LabelBadges>
      <ProfileFields values={submitted} previousValues={approved} />
    </>
  );
}
