import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SheetHost } from '../components/sheets/SheetHost.jsx';
import { useBackButton } from '../components/useBackButton.js';
import { ScreenLockProvider, useIsScreenLocked } from '../services/screenLock.jsx';

/** Disables Android's back button and the back gesture of iOS while the screen is locked. */
function BackNavigationLock() {
  const navigation = useNavigation();
  const isScreenLocked = useIsScreenLocked();
  useBackButton(() => {}, isScreenLocked);

  useEffect(() => {
    if (!isScreenLocked) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isScreenLocked, navigation]);

  return null;
}

/** Gives one stack screen its lock and its sheets. */
export function ScreenLayout({ children }) {
  return (
    <ScreenLockProvider>
      <SheetHost>{children}</SheetHost>
      <BackNavigationLock />
    </ScreenLockProvider>
  );
}
