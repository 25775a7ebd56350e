import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { SignOutSheet } from './SignOutSheet.jsx';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        iconName="log-out-outline"
        label={t('auth.signOut.action')}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
