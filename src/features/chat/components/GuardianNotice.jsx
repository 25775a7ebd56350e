import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The centred line that marks where a guardian joined or left a chat. */
export function GuardianNotice({ text }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.notice}>
      <Icon name="people" size={16} color="textSecondary" />
      <AppText variant="captionBold" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = colors => ({
  notice: {
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  text: { flexShrink: 1 },
});
