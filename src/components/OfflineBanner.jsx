import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme.js';
import { useIsOnline } from '../services/deviceStatus.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { useAnnouncement } from './useAnnouncement.js';

export function OfflineBanner({ topInset }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && !isOnline && t('common.offline'));
  if (isOnline) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, { marginTop: topInset }]}>
      <Icon name="cloud-offline-outline" size={16} color={COLORS.white} />
      <AppText variant="secondaryBold" color={COLORS.white}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    padding: SPACING.xs + 2,
    backgroundColor: COLORS.dark,
  },
});
