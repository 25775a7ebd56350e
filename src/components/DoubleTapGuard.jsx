import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its earlier siblings briefly after it mounts. A control that appears where the member has
 * just tapped would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) {
    return null;
  }
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
