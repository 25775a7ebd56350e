import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

export const SHUTTER_SIZE = 80;

export function ShutterButton({ isLoading, isDisabled, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('verification.capture.shutter')}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>{isLoading && <ActivityIndicator color={COLORS.dark} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: SPACING.xs + 1,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLORS.white,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
});
