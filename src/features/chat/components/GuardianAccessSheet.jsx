import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useAccount } from '../../account/api.js';
import { useSetGuardianAccess } from '../api.js';
import { translateGuardianText } from '../guardianDisplay.js';

/** Asks for confirmation, then adds the member's guardian to `chat` if `isAdded`, or removes him. */
export function GuardianAccessSheet({ chat, isAdded, onClose }) {
  const { t } = useTranslation();
  const relationship = useAccount(account => account.guardian?.relationship ?? 'other');
  const setGuardianAccess = useSetGuardianAccess(chat.id, { onSuccess: onClose });
  const getText = key =>
    translateGuardianText(t, `guardian.access.${isAdded ? 'add' : 'remove'}.${key}`, {
      relationship,
      name: chat.member.firstName,
    });

  return (
    <ConfirmSheet
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      isLoading={setGuardianAccess.isPending}
      onConfirm={() => setGuardianAccess.mutate({ isAdded })}
      onClose={onClose}
    />
  );
}
