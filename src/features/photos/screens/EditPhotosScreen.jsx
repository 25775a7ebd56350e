import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { BlurPreview } from '../components/BlurPreview.jsx';
import { PhotoEditor } from '../components/PhotoEditor.jsx';
import { PhotoTips } from '../components/PhotoTips.jsx';
import { MAX_PHOTO_COUNT } from '@wiama/common/limits.js';

export function EditPhotosScreen() {
  const { t } = useTranslation();
  const photoCount = useAccount(account => account.photos.length);
  const [uploadStatus, setUploadStatus] = useState('idle');

  return (
    <Screen>
      <ScreenHeader
        title={t('photos.title')}
        subtitle={t('common.countOfTotal', { current: photoCount, total: MAX_PHOTO_COUNT })}
      />
      <ScrollBody gutter={SPACING.m}>
        <PhotoEditor onUploadStatusChange={setUploadStatus} />
        <BlurPreview />
        <PhotoTips />
      </ScrollBody>
      {uploadStatus !== 'idle' && (
        <LeaveConfirmation
          title={t('photos.leave.title')}
          message={t('photos.leave.message')}
          confirmLabel={t('photos.leave.confirm')}
        />
      )}
    </Screen>
  );
}
