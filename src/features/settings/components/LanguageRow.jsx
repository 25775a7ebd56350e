import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { LocaleToggle } from '../../../components/LocaleToggle.jsx';
import { COLORS } from '../../../constants/theme.js';

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <RowLayout iconName="language-outline" label={t('settings.language')}>
      <LocaleToggle style={styles.toggle} />
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  toggle: { backgroundColor: COLORS.groupedBackground },
});
