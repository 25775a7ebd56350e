import { useTranslation } from 'react-i18next';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { LocaleToggle } from '../../../components/LocaleToggle.jsx';
import { useTheme } from '../../../theme/useTheme.js';

export function LanguageRow() {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <RowLayout iconName="language-outline" label={t('settings.language')}>
      <LocaleToggle style={styles.toggle} />
    </RowLayout>
  );
}

const createStyles = colors => ({
  toggle: { backgroundColor: colors.fillSubtle },
});
