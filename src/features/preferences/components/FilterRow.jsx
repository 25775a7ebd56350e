import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

export function LockedFilterRow({ label, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <Touchable
      label={t('preferences.lockedFilter', { filter: label })}
      onPress={onPress}
      style={[styles.row, styles.lockedRow]}
    >
      <AppText style={styles.texts}>{label}</AppText>
      <Icon name="lock-closed" size={18} color="warning" />
    </Touchable>
  );
}

/** An advanced filter, with the `selectedLabels` of its values under its name. */
export function FilterRow({ label, selectedLabels, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isSet = selectedLabels.length > 0;
  const summary = isSet ? selectedLabels.join(', ') : t('preferences.anyValue');
  return (
    <Touchable
      label={`${label}, ${summary}`}
      onPress={onPress}
      style={[styles.row, isSet && styles.setRow]}
    >
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {isSet && (
          <AppText variant="secondaryBold" color="accent" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </View>
      {!isSet && (
        <AppText variant="secondary" color="textSecondary">
          {summary}
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color={isSet ? 'accent' : 'borderStrong'} />
    </Touchable>
  );
}

const createStyles = colors => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lockedRow: { borderColor: colors.premiumBorder, backgroundColor: colors.premiumTint },
  setRow: { borderColor: colors.accentBright, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
});
