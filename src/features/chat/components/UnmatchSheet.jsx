import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { RadioRow } from '../../../components/lists/RadioRow.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useUnmatch } from '../api.js';
import { UNMATCH_MESSAGE_IDS } from '@wiama/common/enums.js';

/** Asks for confirmation and for the message to leave, then ends the match with `member`. */
export function UnmatchSheet({ matchId, member, onClose }) {
  const { t } = useTranslation();
  const [unmatchMessageId, setUnmatchMessageId] = useState(UNMATCH_MESSAGE_IDS[0]);
  const unmatch = useUnmatch({ matchId, userId: member.userId });
  const submitUnmatch = () => unmatch.mutate({ unmatchMessageId });
  useFormSubmission(unmatch, submitUnmatch);

  // Once the other member has ended the match, the chosen message could not be delivered.
  useMemberRemovalListener(userId => {
    if (userId === member.userId && !unmatch.isPending) {
      onClose();
    }
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('chat.unmatch.title', { name: member.firstName })}
      message={t('chat.unmatch.message')}
      confirmLabel={t('chat.unmatch.action')}
      isLoading={unmatch.isPending}
      onConfirm={submitUnmatch}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('chat.unmatch.choose')}>
        <AppText variant="bodyBold">{t('chat.unmatch.choose')}</AppText>
        {[null, ...UNMATCH_MESSAGE_IDS].map(id => (
          <RadioRow
            key={String(id)}
            label={id ? t(`chat.unmatch.messages.${id}`) : t('chat.unmatch.noMessage')}
            labelVariant="secondary"
            isSelected={id === unmatchMessageId}
            onPress={() => setUnmatchMessageId(id)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
