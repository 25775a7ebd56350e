import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { areAllPhotosRejected } from '../../photos/photoRules.js';
import { ReviewMethodChoice } from '../components/ReviewMethodChoice.jsx';
import { SelfieCamera } from '../components/SelfieCamera.jsx';
import { SelfieHeading, SelfieLayout } from '../components/SelfieLayout.jsx';
import { SelfieStatus } from '../components/SelfieStatus.jsx';

function SelfieIntroduction({ onContinue }) {
  const { t } = useTranslation();
  const gender = useAccount(account => account.profile.gender);
  return (
    <SelfieLayout>
      <ScrollBody footer={<Button label={t('common.continue')} onPress={onContinue} />}>
        <SelfieHeading
          iconName="shield-checkmark"
          tone="accent"
          title={t('verification.title')}
          message={t('verification.introduction.message')}
        />
        <View>
          <RowLayout iconName="scan-outline" label={t('verification.introduction.frames')} />
          <RowLayout
            iconName="happy-outline"
            label={t('verification.introduction.appearance', { context: gender })}
          />
          <RowLayout
            iconName="lock-closed-outline"
            label={t('verification.introduction.privacy')}
          />
        </View>
      </ScrollBody>
    </SelfieLayout>
  );
}

function SelfieRejection({ onContinue }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const selfie = useAccount(account => account.selfie);
  const title = t('verification.rejected.title');
  const reason = getOptionLabel('moderationReason', selfie?.rejectReason ?? 'other');
  useAnnouncement(`${title}. ${reason}`);

  return (
    <SelfieLayout>
      <ScrollBody
        footer={
          <Button
            label={t('verification.rejected.retake')}
            iconName="camera"
            onPress={onContinue}
          />
        }
      >
        <SelfieHeading
          iconName="alert-circle"
          tone="destructive"
          title={title}
          message={t('verification.rejected.message')}
        />
        <Notice
          iconName="alert-circle"
          tone="destructive"
          title={reason}
          message={selfie?.rejectNote || t('verification.rejected.defaultNote')}
        />
        <View>
          <RowLayout iconName="sunny-outline" label={t('verification.rejected.lightTip')} />
          <RowLayout iconName="images-outline" label={t('verification.rejected.photosTip')} />
        </View>
      </ScrollBody>
    </SelfieLayout>
  );
}

function PhotoRequest({ onContinue }) {
  const { t } = useTranslation();
  return (
    <SelfieLayout>
      <ScrollBody
        footer={
          <Button
            label={t('verification.photoRequired.action')}
            iconName="images"
            onPress={onContinue}
          />
        }
      >
        <SelfieHeading
          iconName="images"
          tone="warning"
          title={t('verification.photoRequired.title')}
          message={t('verification.photoRequired.message')}
        />
      </ScrollBody>
    </SelfieLayout>
  );
}

function SelfieAttempt({ followsRejection }) {
  const [hasStarted, setHasStarted] = useState(false);
  const [reviewMethod, setReviewMethod] = useState(null);

  if (!hasStarted) {
    const FirstStep = followsRejection ? SelfieRejection : SelfieIntroduction;
    return <FirstStep onContinue={() => setHasStarted(true)} />;
  }
  if (!reviewMethod) {
    return <ReviewMethodChoice onChoose={setReviewMethod} />;
  }
  return <SelfieCamera allowFaceMatching={reviewMethod === 'faceMatching'} />;
}

/** Follows the account's verification status, which the socket keeps current. */
export function SelfieScreen({ navigation }) {
  const status = useAccount(account => account.profile.verification);
  const selfieId = useAccount(account => account.selfie?.id);
  const needsPhoto = useAccount(account => areAllPhotosRejected(account.photos));

  if (status === 'pending' || status === 'verified') {
    return <SelfieStatus status={status} />;
  }
  if (needsPhoto) {
    return <PhotoRequest onContinue={() => navigation.navigate('EditPhotos')} />;
  }
  return <SelfieAttempt key={selfieId} followsRejection={status === 'rejected'} />;
}
