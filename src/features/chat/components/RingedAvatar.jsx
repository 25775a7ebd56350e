import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { RADII } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { MemberAvatar } from './MemberAvatar.jsx';

/** The avatar of a new match, in a ring of the brand gradient. */
export function RingedAvatar({ member, size }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.ring}>
      <Gradient />
      <View style={[styles.ring, styles.gap]}>
        <MemberAvatar member={member} size={size} />
      </View>
    </View>
  );
}

const createStyles = colors => ({
  ring: { padding: 3, borderRadius: RADII.pill, overflow: 'hidden' },
  gap: { backgroundColor: colors.background },
});
