import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';

/** One line of white text, in which only the name is ever truncated. */
export function NameAndAge({ profile: { firstName, age }, variant, role }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role={role}
      aria-label={t('common.nameAndAge', { name: firstName, age })}
      style={styles.row}
    >
      <AppText variant={variant} color="onDark" numberOfLines={1} style={styles.name}>
        {firstName}
      </AppText>
      <AppText variant={variant} color="onDark" style={styles.age}>
        {t('common.nameAndAge', { name: '', age })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row' },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
