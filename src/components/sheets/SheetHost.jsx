import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../DoubleTapGuard.jsx';

const OpenSheetsContext = createContext(null);

/**
 * Wraps one stack screen and draws its sheets above it, tab bar included. Unlike a native modal, a
 * sheet stays inside the screenshot-protected window.
 */
export function SheetHost({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  const isSheetOpen = sheetIds.length > 0;
  if (isSheetOpen && !hasOpenedSheet) {
    setHasOpenedSheet(true);
  }

  return (
    <OpenSheetsContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screen}>
          {children}
          {/* A double tap on Cancel would press the button that the sheet covered, such as Like. */}
          {hasOpenedSheet && !isSheetOpen && <DoubleTapGuard />}
        </View>
      </PortalProvider>
    </OpenSheetsContext>
  );
}

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useSheetRegistration() {
  const { sheetIds, setSheetIds } = useContext(OpenSheetsContext);
  const sheetId = useId();
  useLayoutEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
