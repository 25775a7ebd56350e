import { useTranslation } from 'react-i18next';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoPane, PhotoPaneRow } from './PhotoPane.jsx';

export function PhotoDetails({ item }) {
  const { t } = useTranslation();
  const { labels, photo, verifiedSelfie } = item;
  return (
    <>
      <LabelBadges labels={labels} />
      <PhotoPaneRow>
        <PhotoPane
          photos={[photo]}
          labels={[t('moderation.photo.submitted')]}
          isWide={!verifiedSelfie}
        />
        {verifiedSelfie && (
          <PhotoPane photos={[verifiedSelfie]} labels={[t('moderation.photo.verifiedSelfie')]} />
        )}
      </PhotoPaneRow>
    </>
  );
}
