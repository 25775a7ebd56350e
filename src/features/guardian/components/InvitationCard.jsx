import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showErrorToast } from '../../../services/toasts.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatClockTime } from '../../chat/formatChatDates.js';
import { translateGuardianText } from '../../chat/guardianDisplay.js';
import { useCancelInvitation, useInvitation } from '../api.js';
import { formatInvitationCode } from '../invitationCodes.js';
import { TitledCard } from './TitledCard.jsx';

function InvitationCode({ code, expiry }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.invitation' });
  const { styles } = useTheme(createStyles);
  const { shareSheet } = useServices();
  const formattedCode = formatInvitationCode(code);

  function shareInvitation() {
    shareSheet
      .shareText(t('text', { code: formattedCode, ...expiry }))
      .catch(error => showErrorToast(error));
  }

  return (
    <>
      <View accessible aria-label={[...code].join(' ')} style={styles.codeBox}>
        <AppText variant="smallTitle" isCentered style={styles.code}>
          {formattedCode}
        </AppText>
      </View>
      <Button iconName="share-outline" label={t('share')} onPress={shareInvitation} />
    </>
  );
}

/** Creates, shows and cancels the invitation of a `guardian` who is not connected. */
export function InvitationCard({ guardian: { relationship, invitationExpiresAt: expiresAt } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { code, creation } = useInvitation(expiresAt);
  const cancellation = useCancelInvitation();
  useScreenLock(creation.isPending || cancellation.isPending);

  const expiry = expiresAt && {
    day: formatDate(expiresAt, { weekday: 'long' }),
    time: formatClockTime(expiresAt),
  };
  const sentState = code ? 'created' : 'createdElsewhere';
  const state = expiresAt ? sentState : 'none';
  const getText = key =>
    translateGuardianText(t, `guardian.invitation.${state}.${key}`, { relationship, ...expiry });

  return (
    <TitledCard title={getText('title')} message={getText('message')}>
      {code ? (
        <InvitationCode code={code} expiry={expiry} />
      ) : (
        <Button
          label={getText('action')}
          isLoading={creation.isPending}
          isDisabled={!isOnline}
          onPress={() => creation.mutate()}
        />
      )}
      {expiresAt && (
        <Button
          variant="neutralText"
          label={t('guardian.invitation.cancel')}
          isLoading={cancellation.isPending}
          isDisabled={!isOnline}
          onPress={() => cancellation.mutate()}
        />
      )}
    </TitledCard>
  );
}

const createStyles = colors => ({
  codeBox: { paddingVertical: SPACING.m, borderRadius: RADII.tile, backgroundColor: colors.fill },
  code: { letterSpacing: 3 },
});
