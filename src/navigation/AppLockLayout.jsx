import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockScreen } from '../features/privacy/screens/AppLockScreen.jsx';
import { useIsAppLocked } from '../services/appLock/useAppLock.js';
import { Stack, StackContainer } from './StackContainer.jsx';

/**
 * Shows the lock screen instead of `children` while the app is locked. They mount at the first
 * unlock. A later lock only hides them, so that forms and uploads survive it.
 */
export function AppLockLayout({ children }) {
  const isAppLocked = useIsAppLocked();
  const [wasUnlocked, setWasUnlocked] = useState(!isAppLocked);
  if (!isAppLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isAppLocked}
        style={[styles.content, isAppLocked && styles.hiddenContent]}
      >
        {wasUnlocked && children}
      </View>
      {isAppLocked && (
        <View style={StyleSheet.absoluteFill}>
          <StackContainer initialRouteNames={['AppLock']}>
            <Stack.Screen name="AppLock" component={AppLockScreen} />
          </StackContainer>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and with them every scroll position.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
