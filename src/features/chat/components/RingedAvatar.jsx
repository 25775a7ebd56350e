import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { COLORS, RADII } from '../../../constants/theme.js';
import { MemberAvatar } from './MemberAvatar.jsx';

/** The avatar of a new match, in a ring of the brand gradient. */
export function RingedAvatar({ member, size }) {
  return (
    <View style={styles.ring}>
      <Gradient />
      <View style={[styles.ring, styles.gap]}>
        <MemberAvatar member={member} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderRadius: RADII.pill, overflow: 'hidden' },
  gap: { backgroundColor: COLORS.white },
});
