import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useRemoveGuardian } from '../api.js';

export function RemoveGuardianRow({ guardian: { guardianship } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.removal' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useRemoveGuardian();
  return (
    <>
      <ListRow
        iconName="person-remove-outline"
        label={t('action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('title')}
          message={
            guardianship?.isConfirmed
              ? t('connectedMessage', { name: guardianship.firstName })
              : t('message')
          }
          confirmLabel={t('confirm')}
          isDestructive
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
