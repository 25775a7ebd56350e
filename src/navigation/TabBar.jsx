import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.jsx';
import { CountBadge } from '../components/CountBadge.jsx';
import { Icon } from '../components/Icon.jsx';
import { Touchable } from '../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useUnseenChats } from '../features/chat/hooks/useUnseenChats.js';
import { useLikeCount } from '../features/likes/api.js';
import { useTheme } from '../theme/useTheme.js';

const ICON_NAMES = {
  Discover: 'albums',
  LikedYou: 'heart',
  Chats: 'chatbubble-ellipses',
  MyProfile: 'person',
};

function TabButton({ routeName, isSelected, badgeCount, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const title = t(`common.tabs.${routeName}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? t('common.tabWithBadge', { title, count: badgeCount }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <View>
        <Icon name={ICON_NAMES[routeName]} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="captionBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { styles } = useTheme(createStyles);
  const badgeCounts = { LikedYou: useLikeCount(), Chats: useUnseenChats().badgeCount };
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={routeIndex === state.index}
          badgeCount={badgeCounts[route.name] ?? 0}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const createStyles = colors => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 30,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: -5,
    start: 15,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
});
