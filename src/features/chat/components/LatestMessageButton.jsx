import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** Floats over a list whose `viewport`, from useListViewport, has left the latest message. */
export function LatestMessageButton({ viewport: { scrollZone, scrollToLatest }, unreadCount }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isShown = scrollZone === 'history' || (scrollZone === 'nearEnd' && unreadCount > 0);
  const unreadLabel = unreadCount > 0 && t('chat.list.unreadCount', { count: unreadCount });
  return (
    isShown && (
      <IconButton
        iconName="chevron-down"
        label={[t('chat.history.scrollToLatest'), unreadLabel].filter(Boolean).join(', ')}
        onPress={scrollToLatest}
        style={styles.button}
      >
        <CountBadge count={unreadCount} style={styles.badge} />
      </IconButton>
    )
  );
}

const createStyles = colors => ({
  button: {
    ...SHADOWS.control,
    position: 'absolute',
    end: SPACING.m,
    bottom: SPACING.s,
    borderRadius: RADII.pill,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.s,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
});
