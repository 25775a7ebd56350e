import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { showToast } from '../../../services/toasts.js';
import { useAccount } from '../../account/api.js';
import { useWithdrawFaceMatchingConsent } from '../api.js';

/** Lets a member who consented to face matching withdraw that consent. */
export function FaceMatchingConsent() {
  const { t } = useTranslation();
  const hasConsented = useAccount(account => account.selfie?.allowsFaceMatching);
  const withdrawal = useWithdrawFaceMatchingConsent();
  const [isConfirming, setIsConfirming] = useState(false);
  useOnSuccess(withdrawal.isSuccess, () => showToast(t('verification.consent.withdrawn')));

  if (!hasConsented) {
    return null;
  }
  return (
    <>
      <Button
        label={t('verification.consent.withdraw')}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('verification.consent.title')}
          message={t('verification.consent.message')}
          confirmLabel={t('verification.consent.confirm')}
          isLoading={withdrawal.isPending}
          onConfirm={withdrawal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
