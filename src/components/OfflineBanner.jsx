import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useIsOnline } from '../services/deviceStatus.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { useAnnouncement } from './useAnnouncement.js';

export function OfflineBanner({ topInset }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && !isOnline && t('common.offline'));
  if (isOnline) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, { marginTop: topInset }]}>
      <Icon name="cloud-offline-outline" size={16} color="onDark" />
      <AppText variant="secondaryBold" color="onDark">
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const createStyles = colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    padding: SPACING.xs + 2,
    backgroundColor: colors.banner,
  },
});
