import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { findOwnGuardian, translateGuardianText } from '../../chat/guardianDisplay.js';
import { useAvailableChats } from '../../chat/hooks/useAvailableChats.js';
import { useSaveGuardian } from '../api.js';

function isSharingStored({ guardian }, { isAddedToNewMatches }) {
  return guardian?.isAddedToNewMatches === isAddedToNewMatches;
}

/** The settings of a confirmed `guardian`. The switch moves at once, and back if saving fails. */
export function SharingSettings({ guardian }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relationship } = guardian;
  const {
    mutate: saveGuardian,
    isPending,
    variables: changes,
  } = useSaveGuardian({ isStored: isSharingStored });
  const sharedChats = useAvailableChats().data?.filter(findOwnGuardian);
  const names = sharedChats?.map(chat => chat.member.firstName).join(', ');

  return (
    <ListGroup>
      <SwitchRow
        iconName="chatbubbles-outline"
        label={t('guardian.sharing.newMatches')}
        labelVariant="bodyBold"
        description={t('guardian.sharing.newMatchesHint')}
        value={(isPending ? changes : guardian).isAddedToNewMatches}
        onChange={isAddedToNewMatches => saveGuardian({ relationship, isAddedToNewMatches })}
      />
      <ListRow
        iconName="eye-outline"
        label={translateGuardianText(t, 'guardian.sharing.chats', { relationship })}
        labelVariant="bodyBold"
        description={names === '' ? t('guardian.sharing.noChats') : names}
        onPress={() => navigation.navigate('GuardianAccess')}
      />
    </ListGroup>
  );
}
