import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { useReplySwipe } from '../hooks/useReplySwipe.js';

/** Lets the member swipe `children` aside, over a reply arrow, to call `onReply`. */
export function ReplySwipe({ isEnabled, onReply, children }) {
  const { styles } = useTheme(createStyles);
  const { haptics } = useServices();

  function handleReply() {
    haptics.playLightImpact();
    onReply();
  }

  const { gesture, contentStyle, iconStyle } = useReplySwipe(handleReply, isEnabled);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={18} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const createStyles = colors => ({
  icon: {
    position: 'absolute',
    top: SPACING.xs,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
});
