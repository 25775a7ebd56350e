import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Button } from '../../../components/Button.jsx';
import { useAccount } from '../../account/api.js';
import { GuardianAccessSheet } from '../../chat/components/GuardianAccessSheet.jsx';
import { describeReaders, findOwnGuardian } from '../../chat/guardianDisplay.js';

/** For the Match screen: says which guardians can read the chat, and offers to add the member's. */
export function MatchGuardians({ chat }) {
  const { t } = useTranslation();
  const hasGuardian = useAccount(account => Boolean(account.guardian?.guardianship?.isConfirmed));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {chat.guardians.length > 0 && (
        <Badge
          tone="success"
          iconName="people"
          label={describeReaders(t, chat)}
          style={styles.badge}
        />
      )}
      {hasGuardian && !findOwnGuardian(chat) && (
        <Button
          variant="text"
          iconName="people-outline"
          label={t('guardian.access.add.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <GuardianAccessSheet chat={chat} isAdded onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', maxWidth: '100%' },
});
