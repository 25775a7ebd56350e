import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { GuardianRules } from '../../chat/components/GuardianRules.jsx';
import { translateGuardianText } from '../../chat/guardianDisplay.js';
import { ConfirmationCard } from '../components/ConfirmationCard.jsx';
import { GuardianBanner } from '../components/GuardianBanner.jsx';
import { InvitationCard } from '../components/InvitationCard.jsx';
import { RemoveGuardianRow } from '../components/RemoveGuardianRow.jsx';
import { SharingSettings } from '../components/SharingSettings.jsx';
import { TitledCard } from '../components/TitledCard.jsx';

const STATUSES = {
  saved: { iconName: 'ellipse-outline', Section: InvitationCard },
  invited: { iconName: 'time-outline', Section: InvitationCard },
  requested: { iconName: 'help-circle', Section: ConfirmationCard },
  confirmed: { iconName: 'checkmark-circle', Section: SharingSettings },
};

function getStatus({ guardianship, invitationExpiresAt }) {
  if (guardianship) {
    return guardianship.isConfirmed ? 'confirmed' : 'requested';
  }
  return invitationExpiresAt ? 'invited' : 'saved';
}

function RulesCard({ relationship }) {
  const { t } = useTranslation();
  const getText = key => translateGuardianText(t, `guardian.rules.${key}`, { relationship });
  return (
    <TitledCard title={t('guardian.rules.title')}>
      <GuardianRules
        allowedTexts={[getText('reads'), getText('disclosed')]}
        deniedTexts={[getText('limits')]}
      />
    </TitledCard>
  );
}

function Introduction({ onStart }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.introduction' });
  return (
    <ScrollBody gutter={SPACING.m} footer={<Button label={t('action')} onPress={onStart} />}>
      <GuardianBanner title={t('title')} subtitle={t('message')} />
      <RulesCard relationship="other" />
    </ScrollBody>
  );
}

function SavedGuardian({ guardian, onEdit }) {
  const { t } = useTranslation();
  const { relationship, phoneNumber, guardianship } = guardian;
  const status = getStatus(guardian);
  const { iconName, Section } = STATUSES[status];
  const [title, ...details] = [
    status === 'confirmed' && guardianship.firstName,
    translateGuardianText(t, 'guardian.name', { relationship }),
    phoneNumber?.replaceAll(' ', '\u00A0'),
  ].filter(Boolean);

  return (
    <ScrollBody gutter={SPACING.m}>
      <GuardianBanner
        title={title}
        subtitle={details.join(' · ') || t('guardian.noNumber')}
        badge={{ iconName, label: t(`guardian.statuses.${status}`) }}
      />
      <Section guardian={guardian} />
      <RulesCard relationship={relationship} />
      <ListGroup>
        <ListRow iconName="create-outline" label={t('guardian.details.edit')} onPress={onEdit} />
        <RemoveGuardianRow guardian={guardian} />
      </ListGroup>
    </ScrollBody>
  );
}

export function GuardianScreen({ navigation }) {
  const { t } = useTranslation();
  const guardian = useAccount(account => account.guardian);
  const openDetails = () => navigation.navigate('GuardianDetails');
  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('guardian.title')} />
      {guardian ? (
        <SavedGuardian guardian={guardian} onEdit={openDetails} />
      ) : (
        <Introduction onStart={openDetails} />
      )}
    </Screen>
  );
}
