import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The initial of a shared chat's `otherMember`, over their blurred photo if the guardian has it. */
export function InitialAvatar({ otherMember: { firstName, profile }, size }) {
  const { styles } = useTheme(createStyles);
  const [initial] = firstName.toUpperCase();
  return (
    <MemberPhoto
      photo={profile?.photo}
      style={{ width: size, height: size, borderRadius: RADII.pill }}
    >
      <View aria-hidden style={styles.shade}>
        <AppText variant="headline" color="onDark" maxFontSizeMultiplier={1}>
          {initial}
        </AppText>
      </View>
    </MemberPhoto>
  );
}

const createStyles = colors => ({
  shade: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
