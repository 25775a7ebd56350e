import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/api.js';
import { findOwnGuardian } from '../guardianDisplay.js';

/** Returns the rows of the menu of `chat` that concern the member's guardian. */
export function useGuardianMenuItems(chat, { onOpenSheet, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian' });
  const navigation = useNavigation();
  const guardian = useAccount(account => account.guardian);

  function addGuardian() {
    if (guardian?.guardianship?.isConfirmed) {
      onOpenSheet('addGuardian');
    } else {
      onClose();
      navigation.navigate('Guardian');
    }
  }

  const accessItem = findOwnGuardian(chat)
    ? { label: t('access.remove.action'), onPress: () => onOpenSheet('removeGuardian') }
    : { label: t('access.add.action'), onPress: addGuardian };
  const cardItem = {
    iconName: 'call-outline',
    label: t('card.action'),
    onPress: () => onOpenSheet('contactCard'),
  };
  return [
    { iconName: 'people-outline', ...accessItem },
    ...(guardian?.phoneNumber ? [cardItem] : []),
  ];
}
