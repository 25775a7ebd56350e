import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII } from '../../../constants/theme.js';
import { getTint } from '../../publicProfile/components/TintedCaption.jsx';

// Hexadecimal alpha values, from the top to the bottom.
const TINT_ALPHAS = ['80', 'E0', 'FF'];

/** The initial of a shared chat's `otherMember`, over their blurred photo if the guardian has it. */
export function InitialAvatar({ otherMember: { userId, firstName, profile }, size }) {
  const [initial] = firstName.toUpperCase();
  return (
    <MemberPhoto photo={profile?.photo} style={[styles.avatar, { width: size, height: size }]}>
      <Gradient isVertical colors={TINT_ALPHAS.map(alpha => getTint(userId) + alpha)} />
      <AppText aria-hidden variant="headline" color="onDark" maxFontSizeMultiplier={1}>
        {initial}
      </AppText>
    </MemberPhoto>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
