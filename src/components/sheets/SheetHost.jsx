import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext(null);

/**
 * Wraps one stack screen and draws its sheets above it, tab bar included. Unlike a native modal, a
 * sheet stays inside the screenshot-protected window.
 */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
