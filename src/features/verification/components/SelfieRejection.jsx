import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { SelfieHeading } from './SelfieHeading.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

export function SelfieRejection({ onContinue }) {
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
