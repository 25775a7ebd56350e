import { Portal } from '@gorhom/portal';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme.js';
import { useIsScreenLocked } from '../../services/screenLock.jsx';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { DoubleTapGuard } from '../DoubleTapGuard.jsx';
import { useBackButton } from '../useBackButton.js';
import { useSheetRegistration } from './SheetHost.jsx';
import { useRetryRemoval } from './useRetryRemoval.js';
import { useSheetMotion } from './useSheetMotion.js';

function SheetFrame({ title, headerAction, footer, hasOwnList, onClose, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const insets = useSafeAreaInsets();
  const isScreenLocked = useIsScreenLocked();
  const motion = useSheetMotion({ isDraggable: !isScreenLocked, onClose });
  const { isCovered } = useSheetRegistration();
  const dismissSheet = () => !isScreenLocked && onClose();
  useBackButton(dismissSheet);
  useRetryRemoval(isScreenLocked);

  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={dismissSheet}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.backdrop, motion.backdropStyle]} />
        <Pressable
          role="button"
          aria-label={t('common.close')}
          disabled={isScreenLocked}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View exiting={SlideOutDown} style={hasOwnList ? styles.fill : styles.shrink}>
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }, motion.sheetStyle]}
          >
            <GestureDetector gesture={motion.dragGesture}>
              <View collapsable={false} style={styles.gutter}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <AppText role="heading" variant="smallTitle" style={styles.fill}>
                    {title}
                  </AppText>
                  {headerAction}
                </View>
              </View>
            </GestureDetector>
            {hasOwnList ? (
              <View style={[styles.fill, styles.body]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

/**
 * A bottom sheet, open while it is mounted. Its content is drawn by the screen's SheetHost, one
 * render later and outside the caller's context providers. Keep the state of a text input in a
 * component inside the sheet, or the cursor jumps. It cannot be dismissed during useScreenLock.
 * @param {boolean} [props.hasOwnList] Makes the sheet full height and leaves scrolling to a child.
 */
export function BottomSheet(props) {
  const sheetId = useId();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Portal>
      <SheetFrame key={sheetId} {...props} />
    </Portal>
  );
}

const createStyles = colors => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  gutter: { paddingHorizontal: SPACING.l },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
  footer: { gap: SPACING.s, paddingHorizontal: SPACING.l, paddingTop: SPACING.s },
});
