import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS } from '../constants/theme.js';
import { useServices } from '../services/ServicesProvider.jsx';
import { EmptyState } from './EmptyState.jsx';

function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        iconName="construct-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: () => resetErrorBoundary() }}
      />
    </SafeAreaView>
  );
}

export function AppErrorBoundary({ children }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.recordError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.white },
});
