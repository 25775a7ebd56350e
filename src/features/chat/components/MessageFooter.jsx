import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

const STATUS_ICONS = {
  pending: { name: 'time-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'destructive' },
  sent: { name: 'checkmark', color: 'textSecondary' },
  read: { name: 'checkmark-done', color: 'accent' },
};

/** The line under a bubble: its time or queue status, its ticks and its reactions. */
export function MessageFooter({ isOwn, status, time, emojis }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isUnsent = status === 'pending' || status === 'failed';
  return (
    <View style={[styles.footer, isOwn && styles.ownFooter]}>
      <View style={styles.status}>
        <AppText variant="caption" color={status === 'failed' ? 'destructive' : 'textSecondary'}>
          {isUnsent ? t(`chat.message.status.${status}`) : time}
        </AppText>
        {isOwn && status && <Icon size={15} {...STATUS_ICONS[status]} />}
      </View>
      {emojis.length > 0 && (
        <View style={styles.reactions}>
          <AppText variant="secondary">{emojis.join(' ')}</AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = colors => ({
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  ownFooter: { flexDirection: 'row-reverse' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  reactions: {
    ...SHADOWS.control,
    marginTop: -SPACING.s,
    marginHorizontal: SPACING.s,
    paddingHorizontal: SPACING.s,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
});
