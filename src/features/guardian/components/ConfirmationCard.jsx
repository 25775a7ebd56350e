import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { translateGuardianText } from '../../chat/guardianDisplay.js';
import { useCancelInvitation, useConfirmGuardian } from '../api.js';
import { TitledCard } from './TitledCard.jsx';

/** Asks the member whether the person who entered the code is their `guardian`. */
export function ConfirmationCard({ guardian: { relationship, guardianship } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmation = useConfirmGuardian();
  const refusal = useCancelInvitation();
  useScreenLock(confirmation.isPending || refusal.isPending);
  const getText = key =>
    translateGuardianText(t, `guardian.confirmation.${key}`, {
      relationship,
      name: guardianship.firstName,
    });

  return (
    <TitledCard title={getText('title')} message={getText('message')}>
      <Button
        label={getText('confirm')}
        isLoading={confirmation.isPending}
        isDisabled={!isOnline}
        onPress={() => confirmation.mutate({ guardianshipId: guardianship.id })}
      />
      <Button
        variant="destructiveText"
        label={getText('decline')}
        isLoading={refusal.isPending}
        isDisabled={!isOnline}
        onPress={() => refusal.mutate()}
      />
      <DoubleTapGuard />
    </TitledCard>
  );
}
