import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useAccount, useUpdateAccount } from '../../account/api.js';

/** Confirms `action`, which is 'pause' or 'resume'. */
function PauseSheet({ action, onClose }) {
  const { t } = useTranslation();
  const context = useAccount(({ user }) => (user.isIncognito ? 'incognito' : 'listed'));
  const updateAccount = useUpdateAccount();
  useOnSuccess(updateAccount.isSuccess, onClose);
  return (
    <ConfirmSheet
      title={t(`profile.${action}.title`)}
      message={t(`profile.${action}.message`, { context })}
      confirmLabel={t(`profile.${action}.action`)}
      isLoading={updateAccount.isPending}
      onConfirm={() => updateAccount.mutate({ isPaused: action === 'pause' })}
      onClose={onClose}
    />
  );
}

export function PauseRow({ isPaused }) {
  const { t } = useTranslation();
  const [sheetAction, setSheetAction] = useState(null);
  return (
    <>
      <ListRow
        iconName="pause-outline"
        label={t('profile.pause.row')}
        value={t(isPaused ? 'profile.pause.on' : 'profile.pause.off')}
        onPress={() => setSheetAction(isPaused ? 'resume' : 'pause')}
      />
      {sheetAction && <PauseSheet action={sheetAction} onClose={() => setSheetAction(null)} />}
    </>
  );
}
