import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useAccount } from '../../account/api.js';
import { BlurPreview } from '../../photos/components/BlurPreview.jsx';
import { PhotoEditor } from '../../photos/components/PhotoEditor.jsx';
import { PhotoTips } from '../../photos/components/PhotoTips.jsx';
import { StepLayout } from './StepLayout.jsx';

export function PhotosStep({ isUploading, onUploadStatusChange, onContinue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPhoto = useAccount(account => account.photos.length > 0);
  return (
    <StepLayout stepName="photos" isDisabled={!hasPhoto || isUploading} onPress={onContinue}>
      <ListGroup isInset>
        <ListRow
          iconName="lock-closed-outline"
          label={t('privacy.onboardingLink.label')}
          labelVariant="bodyBold"
          description={t('privacy.onboardingLink.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <PhotoEditor onUploadStatusChange={onUploadStatusChange} />
      {hasPhoto && <BlurPreview />}
      <PhotoTips />
    </StepLayout>
  );
}
