import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';

/** Returns to the previous screen, unless `onPress` is given. `isClose` draws a cross. */
export function BackButton({ isClose, isOnDark, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      iconName={isClose ? 'close' : 'chevron-back'}
      label={t(isClose ? 'common.close' : 'common.back')}
      isOnDark={isOnDark}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
