import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RadioSheet } from '../../../components/sheets/RadioSheet.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';
import { APPEARANCES, changeAppearance, useAppearanceStore } from '../../../theme/appearance.js';

const ICON_NAME_BY_APPEARANCE = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceRow() {
  const { t } = useTranslation();
  const { crashReporter, nativeAppearance } = useServices();
  const selectedAppearance = useAppearanceStore(state => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = APPEARANCES.map(value => ({
    value,
    iconName: ICON_NAME_BY_APPEARANCE[value],
    label: t(`settings.appearance.${value}`),
    description: value === 'system' ? t('settings.appearance.systemHint') : undefined,
  }));

  async function selectAppearance(appearance) {
    try {
      await changeAppearance(nativeAppearance, appearance);
      setIsSheetOpen(false);
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('settings.appearance.saveFailed'), { iconName: 'alert-circle' });
    }
  }

  return (
    <>
      <ListRow
        iconName="contrast-outline"
        label={t('settings.appearance.title')}
        value={t(`settings.appearance.${selectedAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RadioSheet
          title={t('settings.appearance.title')}
          options={options}
          selectedValue={selectedAppearance}
          onSelect={selectAppearance}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
