import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatDaySeparator } from '../formatChatDates.js';

export function DaySeparator({ time, today }) {
  const { styles } = useTheme(createStyles);
  return (
    <AppText
      role="heading"
      variant="captionBold"
      color="textSecondary"
      isCentered
      style={styles.daySeparator}
    >
      {formatDaySeparator(time, today)}
    </AppText>
  );
}

export function UnreadDivider() {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.dividerLine} />
      <AppText role="heading" variant="captionBold" color="accent">
        {t('chat.history.unread')}
      </AppText>
      <View style={styles.dividerLine} />
    </View>
  );
}

const createStyles = colors => ({
  daySeparator: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
  },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.accentDisabled },
});
