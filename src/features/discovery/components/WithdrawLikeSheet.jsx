import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { showToast } from '../../../services/toasts.js';
import { useSwipeMutation } from '../hooks/useSwipeMutation.js';

/** Asks before withdrawing the like or Super Like on `profile`, which is not refunded. */
export function WithdrawLikeSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const { firstName: name, viewerAction: context } = profile;
  const { mutate, isPending, isSuccess, error } = useSwipeMutation(() =>
    showToast(t('discovery.withdrawal.done', { name, context })),
  );
  const isRefused = error !== null && !error.isTransient;
  useOnSuccess(isSuccess || isRefused, onClose);

  return (
    <ConfirmSheet
      title={t('discovery.withdrawal.title', { context })}
      message={t('discovery.withdrawal.message', { name, context })}
      confirmLabel={t('discovery.withdrawal.action')}
      isLoading={isPending}
      onConfirm={() => mutate({ profile, action: 'pass' })}
      onClose={onClose}
    />
  );
}
