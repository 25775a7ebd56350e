import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { findOwnGuardian } from '../guardianDisplay.js';
import { GuardianRules } from './GuardianRules.jsx';

/** Says what the guardians of `chat` can see. `onRemove` is for the member's own guardian. */
export function GuardianInfoSheet({ chat, onRemove, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian' });
  const ownGuardian = findOwnGuardian(chat);
  const hasOtherGuardian = chat.guardians.some(guardian => guardian !== ownGuardian);
  const buttons = (
    <>
      <Button variant="secondary" label={t('info.dismiss')} onPress={onClose} />
      {ownGuardian && (
        <Button variant="destructiveText" label={t('access.remove.action')} onPress={onRemove} />
      )}
    </>
  );

  return (
    <BottomSheet title={t('info.title')} footer={buttons} onClose={onClose}>
      <GuardianRules
        allowedTexts={[
          t('info.messages'),
          t(hasOtherGuardian ? 'info.ownProfile' : 'info.otherProfile'),
        ]}
        deniedTexts={[t('info.private'), t('info.readOnly')]}
      />
      {hasOtherGuardian && (
        <Notice
          iconName="information-circle"
          message={t('info.unchecked', { name: chat.member.firstName })}
        />
      )}
    </BottomSheet>
  );
}
