import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { Gradient } from '../Gradient.jsx';
import { Icon } from '../Icon.jsx';
import { MemberPhoto } from '../MemberPhoto.jsx';
import { Touchable } from '../Touchable.jsx';

/**
 * A card for a member, with a neutral avatar unless `photo` is given.
 * @param {string[]} props.details The lines under the name. Empty ones are left out.
 * @param {{label: string, onPress: Function}} [props.action] A button at the end of the row.
 */
export function MemberRow({ name, photo, details, action, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.row}>
      {photo ? (
        <MemberPhoto isThumbnail photo={photo} style={styles.avatar} />
      ) : (
        <View style={styles.avatar}>
          <Gradient />
          <Icon name="person" size={20} color="onDark" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyBold">{name}</AppText>
        {details.filter(Boolean).map((detail, lineIndex) => (
          <AppText key={lineIndex} variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      {action && (
        <Touchable label={`${action.label} ${name}`} onPress={action.onPress} style={styles.action}>
          <AppText variant="secondaryBold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {children}
    </View>
  );
}

const createStyles = colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  avatar: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
});
