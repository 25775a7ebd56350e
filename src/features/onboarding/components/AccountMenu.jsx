import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { changeLocale } from '../../../i18n/i18n.js';
import { SignOutSheet } from '../../auth/components/SignOutSheet.jsx';

/** The settings that a member needs before having a profile. */
export function AccountMenu() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function openScreen(screenName) {
    closeSheet();
    navigation.navigate(screenName);
  }

  const items = [
    {
      iconName: 'language-outline',
      label: t('onboarding.menu.switchLanguage'),
      onPress: () => changeLocale(i18n.language === 'fr' ? 'en' : 'fr'),
    },
    {
      iconName: 'download-outline',
      label: t('settings.export.title'),
      onPress: () => openScreen('DataExport'),
    },
    {
      iconName: 'log-out-outline',
      label: t('auth.signOut.action'),
      onPress: () => setSheetName('signOut'),
    },
    {
      iconName: 'trash-outline',
      label: t('settings.deletion.title'),
      isDestructive: true,
      onPress: () => openScreen('DeleteAccount'),
    },
  ];

  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        label={t('onboarding.menu.title')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet title={t('onboarding.menu.title')} items={items} onClose={closeSheet}>
          <AppText color="textSecondary">{t('onboarding.menu.note')}</AppText>
        </MenuSheet>
      )}
      {sheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}
