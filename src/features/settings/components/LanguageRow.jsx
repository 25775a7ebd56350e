import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { SegmentedControl } from '../../../components/SegmentedControl.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { changeLocale } from '../../../i18n/i18n.js';
import { LOCALES } from '@wiama/common/enums.js';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const options = LOCALES.map(value => ({
    value,
    label: value.toUpperCase(),
    accessibleLabel: t(`options.locale.${value}`),
  }));
  return (
    <RowLayout iconName="language-outline" label={t('settings.language')}>
      <SegmentedControl
        options={options}
        value={i18n.language}
        onChange={changeLocale}
        style={styles.control}
      />
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: -SPACING.xs / 2, backgroundColor: COLORS.groupedBackground },
});
