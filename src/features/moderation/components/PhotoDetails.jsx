import { useTranslation } from 'react-i18next';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoComparison } from './PhotoComparison.jsx';

export function PhotoDetails({ item }) {
  const { t } = useTranslation();
  return (
    <>
      <LabelBadges labels={item.labels} />
      <PhotoComparison
        photos={[item.photo]}
        labels={[t('moderation.photo.submitted')]}
        verifiedSelfie={item.verifiedSelfie}
      />
    </>
  );
}
