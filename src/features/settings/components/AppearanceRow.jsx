import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RadioRow } from '../../../components/lists/RadioRow.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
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
        <BottomSheet title={t('settings.appearance.title')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.appearance.title')}>
            {APPEARANCES.map(appearance => (
              <RadioRow
                key={appearance}
                iconName={ICON_NAME_BY_APPEARANCE[appearance]}
                label={t(`settings.appearance.${appearance}`)}
                description={
                  appearance === 'system' ? t('settings.appearance.systemHint') : undefined
                }
                isSelected={appearance === selectedAppearance}
                onPress={() => selectAppearance(appearance)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
