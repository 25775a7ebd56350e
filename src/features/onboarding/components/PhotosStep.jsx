import { useAccount } from '../../account/api.js';
import { BlurPreview } from '../../photos/components/BlurPreview.jsx';
import { PhotoEditor } from '../../photos/components/PhotoEditor.jsx';
import { PhotoTips } from '../../photos/components/PhotoTips.jsx';
import { StepLayout } from './StepLayout.jsx';

export function PhotosStep({ isUploading, onUploadStatusChange, onContinue }) {
  const hasPhoto = useAccount(account => account.photos.length > 0);
  return (
    <StepLayout stepName="photos" isDisabled={!hasPhoto || isUploading} onPress={onContinue}>
      <PhotoEditor onUploadStatusChange={onUploadStatusChange} />
      {hasPhoto && <BlurPreview />}
      <PhotoTips />
    </StepLayout>
  );
}
