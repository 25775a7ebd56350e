import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../src/components/AppText.jsx';
import { BrandMark } from '../src/components/BrandMark.jsx';
import { Touchable } from '../src/components/Touchable.jsx';
import { RADII, SHADOWS, SPACING } from '../src/constants/theme.js';
import { useTheme } from '../src/theme/useTheme.js';

const BANNER_DURATION_MS = 6000;

function Banner({ notification, onPress }) {
  const { styles } = useTheme(createStyles);
  const [expiredNotification, setExpiredNotification] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredNotification(notification), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (notification === expiredNotification) {
    return null;
  }
  return (
    <Touchable
      testID="notification-banner"
      label={`${notification.title}, ${notification.body}`}
      onPress={onPress}
      style={styles.banner}
    >
      <View style={styles.icon}>
        <BrandMark size={28} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyBold">{notification.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {notification.body}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Draws each notification that the fake `push` displays, for a few seconds, as a phone would. */
export function FakeNotificationBanner({ push, onPress }) {
  const { styles } = useTheme(createStyles);
  const notifications = useStore(push.store, state => state.notifications);
  return (
    <SafeAreaProvider style={styles.overlay}>
      <SafeAreaView edges={['top']} style={styles.banners}>
        {notifications.map(notification => (
          <Banner
            key={notification.id}
            notification={notification}
            onPress={() => onPress(notification)}
          />
        ))}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const createStyles = colors => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  banners: { gap: SPACING.xs, padding: SPACING.s, pointerEvents: 'box-none' },
  banner: {
    ...SHADOWS.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  icon: { padding: 6, borderRadius: RADII.tile, backgroundColor: colors.accentFill },
  texts: { flex: 1 },
});
