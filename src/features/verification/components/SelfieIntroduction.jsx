import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useAccount } from '../../account/api.js';
import { SelfieHeading } from './SelfieHeading.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

export function SelfieIntroduction({ onContinue }) {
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
