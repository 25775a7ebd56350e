import { useTranslation } from 'react-i18next';
import { DetailRow } from './DetailRow.jsx';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoPane, PhotoPaneRow } from './PhotoPane.jsx';

function getFaceMatchKey({ allowsFaceMatching, faceMatchScore, failedChecks }) {
  if (!allowsFaceMatching) {
    return 'noConsent';
  }
  if (faceMatchScore !== null) {
    return 'score';
  }
  return failedChecks.length > 0 ? 'checkFailed' : 'notCompared';
}

export function SelfieDetails({ item }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.selfie' });
  const { frontFrame, poseFrame, photos, pose, detectedPose } = item;
  return (
    <>
      <LabelBadges labels={item.failedChecks} />
      <DetailRow
        label={t('faceMatch')}
        value={t(getFaceMatchKey(item), { score: item.faceMatchScore })}
        color={item.allowsFaceMatching ? 'warning' : 'text'}
      />
      <PhotoPaneRow>
        <PhotoPane
          photos={[frontFrame, poseFrame]}
          labels={[t('front'), t('pose')]}
          isWide={photos.length === 0}
        />
        {photos.length > 0 && <PhotoPane photos={photos} />}
      </PhotoPaneRow>
      <DetailRow label={t('poseAsked')} value={t(`poses.${pose}`)} />
      {detectedPose && (
        <DetailRow
          label={t('poseDetected')}
          value={t(`poses.${detectedPose}`)}
          color={detectedPose === pose ? 'success' : 'destructive'}
        />
      )}
    </>
  );
}
