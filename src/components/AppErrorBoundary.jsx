import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesProvider.jsx';
import { useTheme } from '../theme/useTheme.js';
import { EmptyState } from './EmptyState.jsx';

function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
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

const createStyles = colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
});
