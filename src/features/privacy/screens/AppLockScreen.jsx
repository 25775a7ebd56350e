import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BrandBackground } from '../../../components/BrandBackground.jsx';
import { BrandMark } from '../../../components/BrandMark.jsx';
import { Button } from '../../../components/Button.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useBackButton } from '../../../components/useBackButton.js';
import { SPACING } from '../../../constants/theme.js';
import { SignOutSheet } from '../../auth/components/SignOutSheet.jsx';
import { useUnlock } from '../hooks/useUnlock.js';

export function AppLockScreen() {
  const { t } = useTranslation();
  const { result, isPending, requestUnlock } = useUnlock();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  // The hidden screens would otherwise receive the back button and the keyboard's input.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Screen isDark background={<BrandBackground />}>
      <ScrollBody style={styles.body}>
        <View style={styles.heading}>
          <BrandMark size={108} style={styles.mark} />
          <AppText role="heading" variant="title" color="onDark" isCentered>
            {t('privacy.lockScreen.title')}
          </AppText>
          <AppText aria-live="polite" color="onDark" isCentered>
            {t('privacy.lockScreen.message', { context: result })}
          </AppText>
        </View>
        <Button
          variant="light"
          iconName="lock-open-outline"
          label={t('privacy.lockScreen.unlock', { context: result })}
          isLoading={isPending}
          onPress={requestUnlock}
        />
        <Button
          variant="textOnDark"
          label={t('auth.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ScrollBody>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.s },
  heading: { flexGrow: 1, justifyContent: 'center', gap: SPACING.s },
  mark: { alignSelf: 'center', marginBottom: SPACING.m },
});
