import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { translateError } from '../../i18n/translateError.js';
import { useTheme } from '../../theme/useTheme.js';
import { Notice } from '../Notice.jsx';

/** The footer of the list of a usePagedList `query`. */
export function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.status}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        iconName="alert-circle"
        message={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
        style={styles.status}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  status: { margin: SPACING.s, marginBottom: SPACING.m },
});
