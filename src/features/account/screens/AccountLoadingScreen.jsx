import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandCover } from '../../../components/BrandCover.jsx';
import { Button } from '../../../components/Button.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountQuery } from '../api.js';

/** Shown until the account has loaded from the phone's cache or the server. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const accountQuery = useAccountQuery();
  const isOnline = useIsOnline();

  if (accountQuery.data || (isOnline && !accountQuery.isError)) {
    return <BrandCover />;
  }
  return (
    <Screen style={styles.screen}>
      <QueryContent query={accountQuery} />
      <Button variant="text" label={t('auth.signOut.action')} onPress={session.signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingBottom: SPACING.sm },
});
