import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { formatPossessive } from '../../chat/guardianDisplay.js';
import { useLeaveGuardianship } from '../api.js';

/** Ends a `guardianship` of the signed-in guardian, or withdraws one that is not confirmed. */
export function LeaveGuardianshipRow({ guardianship: { id, member } }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leaveGuardianship = useLeaveGuardianship();
  const getText = key =>
    member
      ? t(`guardian.leave.${key}`, { possessive: formatPossessive(t, member.firstName) })
      : t(`guardian.withdraw.${key}`);

  return (
    <>
      <ListRow
        iconName="person-remove-outline"
        label={getText('action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={getText('title')}
          message={getText('message')}
          confirmLabel={getText('confirm')}
          isDestructive
          isLoading={leaveGuardianship.isPending}
          onConfirm={() => leaveGuardianship.mutate(id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
