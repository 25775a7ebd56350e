import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useAccount } from '../../account/api.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';
import { ContactCard } from './ContactCard.jsx';

/** Shows the member's contact card, then queues it in `chat` like any message. */
export function ContactCardSheet({ chat, onSent, onClose }) {
  const { t } = useTranslation();
  const guardian = useAccount(account => account.guardian);
  const { sendContactCard } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  const isSentRef = useRef(false);

  // The second tap of a double tap can arrive before the sheet has closed.
  function sendCard() {
    if (!isSentRef.current) {
      isSentRef.current = true;
      sendContactCard(chat.id, guardian).then(onSent, handleWriteError);
      onClose();
    }
  }

  return (
    guardian?.phoneNumber && (
      <ConfirmSheet
        title={t('guardian.card.title', { name: chat.member.firstName })}
        message={t('guardian.card.message', { name: chat.member.firstName })}
        confirmLabel={t('guardian.card.send')}
        onConfirm={sendCard}
        onClose={onClose}
      >
        <ContactCard guardian={guardian} style={styles.preview} />
      </ConfirmSheet>
    )
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%' },
});
