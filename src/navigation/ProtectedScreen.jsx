import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../components/BackButton.jsx';
import { ProtectionFailure } from '../components/ProtectedContent.jsx';
import { Screen } from '../components/Screen.jsx';
import { SPACING } from '../constants/theme.js';
import { useScreenProtection } from '../services/protection/useScreenProtection.js';
import { CAPTURABLE_SCREEN_NAMES } from './capturableScreens.js';

/** Mounts the screen of `route` only under screenshot protection, unless it is listed as capturable. */
export function ProtectedScreen({ route, children }) {
  const navigation = useNavigation();
  const isCapturable = CAPTURABLE_SCREEN_NAMES.includes(route.name);
  const { isProtected, hasFailed } = useScreenProtection(!isCapturable);

  if (isCapturable || isProtected) {
    return children;
  }
  return (
    <Screen>
      <View style={styles.header}>{navigation.canGoBack() && <BackButton />}</View>
      {hasFailed && <ProtectionFailure />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: SPACING.m, paddingVertical: SPACING.s },
});
