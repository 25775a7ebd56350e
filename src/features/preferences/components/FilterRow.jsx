import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';

export function LockedFilterRow({ iconName, label, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('preferences.lockedFilter', { filter: label })}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={iconName} size={20} color="textSecondary" />
      <AppText style={styles.texts}>{label}</AppText>
      <Icon name="lock-closed-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** A filter, with the `selectedLabels` of its values under its name, or else `emptyText`. */
export function FilterRow({ iconName, label, selectedLabels, emptyText, onPress }) {
  const isSet = selectedLabels.length > 0;
  const summary = isSet ? selectedLabels.join(', ') : emptyText;
  return (
    <Touchable label={`${label}, ${summary}`} onPress={onPress} style={styles.row}>
      <Icon name={iconName} size={20} />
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
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.s,
  },
  texts: { flex: 1, paddingStart: SPACING.s },
});
