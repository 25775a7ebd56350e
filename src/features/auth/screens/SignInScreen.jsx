import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../../components/BackButton.jsx';
import { BrandMark } from '../../../components/BrandMark.jsx';
import { Button } from '../../../components/Button.jsx';
import { Explanation } from '../../../components/Explanation.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useSession } from '../../../services/session/useSession.js';
import { useSignIn } from '../hooks/useSignIn.js';

function ExpiryNotice() {
  const { t } = useTranslation();
  const count = useSession(state => state.droppedMessageCount);
  const key = count > 0 ? 'auth.signIn.messagesDropped' : 'auth.signIn.sessionEnded';
  return <Notice iconName="time" message={t(key, { count })} />;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { status, startSignIn } = useSignIn();
  const hasSessionExpired = useSession(state => state.hasExpired);
  const isOnline = useIsOnline();
  useScreenLock(status === 'pending');

  return (
    <Screen background={<Lattice color="accentBright" opacity={0.14} isFading />}>
      <ScrollBody
        footer={
          <Button
            label={t(status === 'failed' ? 'common.retry' : 'auth.signIn.submit')}
            iconName={status === 'failed' ? 'refresh' : 'lock-closed'}
            isLoading={status === 'pending'}
            isDisabled={!isOnline}
            onPress={startSignIn}
          />
        }
      >
        <BackButton />
        <View style={styles.introduction}>
          <BrandMark size={88} starColor="accentFill" ringColor="onFill" />
          <Explanation
            title={t('auth.signIn.title')}
            titleVariant="largeTitle"
            message={t('auth.signIn.subtitle')}
          />
        </View>
        {hasSessionExpired && <ExpiryNotice />}
        <View>
          <RowLayout iconName="key-outline" label={t('auth.signIn.noPassword')} />
          <RowLayout iconName="eye-off-outline" label={t('auth.signIn.accountHidden')} />
          <RowLayout iconName="trash-outline" label={t('auth.signIn.dataControl')} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
