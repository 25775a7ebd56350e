import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { useAccount } from '../../account/api.js';
import { areAllPhotosRejected } from '../../photos/photoRules.js';

/** Asks for a selfie, or first for a photo to compare it with. */
export function VerificationRequest({ verification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsPhoto = useAccount(account => areAllPhotosRejected(account.photos));

  if (needsPhoto) {
    return (
      <EmptyState
        iconName="images-outline"
        title={t('verification.photoRequired.title')}
        message={t('verification.photoRequired.message')}
        action={{
          label: t('verification.photoRequired.action'),
          iconName: 'images',
          onPress: () => navigation.navigate('EditPhotos'),
        }}
      />
    );
  }
  return (
    <EmptyState
      iconName="shield-checkmark-outline"
      title={t(`discovery.selfie.${verification}.title`)}
      message={t(`discovery.selfie.${verification}.message`)}
      action={{
        label: t('discovery.selfie.start'),
        iconName: 'camera',
        onPress: () => navigation.navigate('Selfie'),
      }}
    />
  );
}
