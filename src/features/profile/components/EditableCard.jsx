import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A card with a title and an Edit button. */
export function EditableCard({ title, onEdit, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {title}
        </AppText>
        <Touchable
          label={t('profile.edit.sectionAction', { title })}
          onPress={onEdit}
          style={styles.editButton}
        >
          <AppText variant="secondaryBold" color="accent">
            {t('profile.edit.action')}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = colors => ({
  card: { borderRadius: RADII.group, backgroundColor: colors.card },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.m },
  title: { flex: 1 },
  editButton: {
    minHeight: SIZES.headerButton,
    justifyContent: 'center',
    paddingHorizontal: SPACING.m,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.m, paddingBottom: SPACING.m },
});
