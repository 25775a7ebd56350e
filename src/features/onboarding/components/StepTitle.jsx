import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useAccount } from '../../account/api.js';

export function StepTitle({ stepName }) {
  const { t } = useTranslation();
  const photoAccessMode = useAccount(account => account.user.photoAccessMode);
  const title = t(`onboarding.steps.${stepName}.title`);

  // The steps share one screen, so a screen reader receives no screen change event.
  useAnnouncement(title);

  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">
        {t(`onboarding.steps.${stepName}.subtitle`, { context: photoAccessMode })}
      </AppText>
    </View>
  );
}
