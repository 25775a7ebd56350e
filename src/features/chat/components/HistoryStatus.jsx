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

/** Rendered above the first message of a chat. */
export function ChatStart({ matchedAt }) {
  const { t } = useTranslation();
  return <StatusText text={t('chat.history.start', { date: formatDate(matchedAt) })} />;
}

/**
 * Rendered at the 'older' or 'newer' end of a list that has more messages in that `direction`.
 * @param {object | null} props.request From useHistoryRequest, if this page is being fetched.
 */
export function PageStatus({ direction, request }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderStatus() {
    if (request?.isOffline) {
      return <StatusText text={t(`chat.history.${direction}.offline`)} />;
    }
    if (request?.isError) {
      return (
        <StatusText text={t(`chat.history.${direction}.failed`)}>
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

  return <View testID={`${direction}-page-status`}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  status: { padding: SPACING.m },
});
