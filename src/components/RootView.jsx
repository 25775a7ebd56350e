import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../theme/useTheme.js';

/** The gesture root. Its background shows between screens and while a navigator is replaced. */
export function RootView({ children }) {
  const { styles } = useTheme(createStyles);
  return (
    <GestureHandlerRootView testID="root-view" style={styles.root}>
      {children}
    </GestureHandlerRootView>
  );
}

const createStyles = colors => ({
  root: { flex: 1, backgroundColor: colors.background },
});
