import { useState } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';

/**
 * A screen's scrolling content. The focused field and the optional `footer` stay above the keyboard.
 * @param {number} [props.gutter] 24, or 16 beside cards.
 */
export function ScrollBody({ ref, gutter = SPACING.l, footer, style, children }) {
  const { styles } = useTheme(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }, style]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isKeyboardVisible && styles.liftedFooter,
            { paddingHorizontal: gutter },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = colors => ({
  content: { flexGrow: 1, gap: SPACING.m, paddingTop: SPACING.s, paddingBottom: SPACING.m },
  footer: { gap: SPACING.s, paddingTop: SPACING.s, paddingBottom: SPACING.sm },
  // The keyboard lifts the footer over the content.
  liftedFooter: { backgroundColor: colors.background },
});
