import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetsContext = createContext(null);

/**
 * Wraps one stack screen and draws its sheets above it, tab bar included. Unlike a native modal, a
 * sheet stays inside the screenshot-protected window.
 */
export function SheetHost({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <OpenSheetsContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetsContext>
  );
}

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useSheetRegistration() {
  const { sheetIds, setSheetIds } = useContext(OpenSheetsContext);
  const sheetId = useId();
  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
