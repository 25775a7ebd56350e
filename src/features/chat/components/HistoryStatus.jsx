import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { useTheme } from '../../../theme/useTheme.js';

function StatusText({ text, children }) {
  return (
    <View style={styles.status}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** Rendered above the oldest shown message: the start of the chat, or the next page's status. */
export function HistoryStatus({ matchedAt, hasOlderMessages, request }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!hasOlderMessages) {
    return <StatusText text={t('chat.history.start', { date: formatDate(matchedAt) })} />;
  }
  if (request.isOffline) {
    return <StatusText text={t('chat.history.offline')} />;
  }
  if (request.isError) {
    return (
      <StatusText text={t('chat.history.failed')}>
        <Button variant="text" label={t('common.retry')} onPress={request.retryRequest} />
      </StatusText>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { padding: SPACING.m },
});
