import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useAccount } from '../../account/api.js';
import { FaceMatchingConsent } from './FaceMatchingConsent.jsx';
import { ReviewProgress } from './ReviewProgress.jsx';
import { SelfieHeading } from './SelfieHeading.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

const EMBLEMS_BY_STATUS = {
  pending: { iconName: 'time', tone: 'warning' },
  verified: { iconName: 'shield-checkmark', tone: 'success' },
};

/** The screen of a selfie whose `status` is 'pending' or 'verified'. */
export function SelfieStatus({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gender = useAccount(account => account.profile.gender);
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
        <ReviewProgress isVerified={status === 'verified'} />
        <FaceMatchingConsent />
      </ScrollBody>
    </SelfieLayout>
  );
}
