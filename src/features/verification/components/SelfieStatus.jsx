import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { showToast } from '../../../services/toasts.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt.jsx';
import { useWithdrawFaceMatchingConsent } from '../api.js';
import { SelfieHeading, SelfieLayout } from './SelfieLayout.jsx';

const ICON_SIZE = 26;
const ICONS_BY_STATE = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'time', color: 'warning' },
  next: { name: 'ellipse-outline', color: 'borderStrong' },
};
const EMBLEMS_BY_STATUS = {
  pending: { iconName: 'time', tone: 'warning' },
  verified: { iconName: 'shield-checkmark', tone: 'success' },
};

function ReviewStep({ name, state }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View accessible style={styles.step}>
      <Icon {...ICONS_BY_STATE[state]} size={ICON_SIZE} />
      <AppText variant={state === 'next' ? 'body' : 'bodyBold'} style={styles.label}>
        {t(`verification.progress.steps.${name}`)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t(`verification.progress.states.${state}`)}
      </AppText>
    </View>
  );
}

function ReviewProgress({ isVerified }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.card}>
      <ReviewStep name="sent" state="done" />
      <View style={styles.connector} />
      <ReviewStep name="review" state={isVerified ? 'done' : 'current'} />
      <View style={styles.connector} />
      <ReviewStep name="badge" state={isVerified ? 'done' : 'next'} />
    </View>
  );
}

function FacePhotoRequest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('verification.facePhoto.title');
  const message = t('verification.facePhoto.message');
  useAnnouncement(`${title}. ${message}`);
  const action = {
    label: t('verification.photoRequired.action'),
    onPress: () => navigation.navigate('EditPhotos'),
  };
  return <Notice iconName="images" title={title} message={message} action={action} />;
}

/** Lets a member who consented to face matching withdraw that consent. */
function FaceMatchingConsent() {
  const { t } = useTranslation();
  const hasConsented = useAccount(account => account.selfie?.allowsFaceMatching);
  const withdrawal = useWithdrawFaceMatchingConsent();
  const [isConfirming, setIsConfirming] = useState(false);
  useOnSuccess(withdrawal.isSuccess, () => showToast(t('verification.consent.withdrawn')));

  if (!hasConsented) {
    return null;
  }
  return (
    <>
      <Button
        label={t('verification.consent.withdraw')}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('verification.consent.title')}
          message={t('verification.consent.message')}
          confirmLabel={t('verification.consent.confirm')}
          isLoading={withdrawal.isPending}
          onConfirm={withdrawal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The screen of a selfie whose `status` is 'pending' or 'verified'. */
export function SelfieStatus({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gender = useAccount(account => account.profile.gender);
  const needsFacePhoto = useAccount(account => account.selfie?.needsFacePhoto);
  const title = t(`verification.${status}.title`, { context: gender });
  const message = t(`verification.${status}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <SelfieLayout>
      <ScrollBody
        footer={
          <Button
            label={t('verification.openDiscover')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
          />
        }
      >
        <SelfieHeading {...EMBLEMS_BY_STATUS[status]} title={title} message={message} />
        {needsFacePhoto ? (
          <FacePhotoRequest />
        ) : (
          <>
            {status === 'pending' && (
              <NotificationPrompt
                titleKey="notifications.prompt.reviewTitle"
                isDismissible={false}
              />
            )}
            <ReviewProgress isVerified={status === 'verified'} />
          </>
        )}
        <FaceMatchingConsent />
      </ScrollBody>
    </SelfieLayout>
  );
}

const createStyles = colors => ({
  card: {
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: colors.fillSubtle,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  connector: {
    width: 2,
    height: SPACING.m,
    marginStart: ICON_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
});
