import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/deviceStatus.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { emitMemberRemoval } from '../../services/memberRemoval.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { showToast } from '../../services/toasts.js';
import { useChatClient } from './ChatProvider.jsx';

/** While `isEnabled`, fetches and stores the page before the oldest cached message of `chat`. */
export function useHistoryRequest(chat, isEnabled) {
  const { synchronizer } = useChatClient();
  const isOnline = useIsOnline();
  const { isError, mutate } = useAutomaticMutation({
    mutationFn: beforeSequence => synchronizer.loadHistoryPage(chat.id, beforeSequence),
    variables: chat.oldestSequence,
    isEnabled,
  });
  return {
    isOffline: isEnabled && !isOnline,
    isError,
    retryRequest: () => mutate(chat.oldestSequence),
  };
}

export function useUnmatch({ matchId, userId }) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: () => httpClient.delete(`/matches/${matchId}`),
    onSuccess() {
      emitMemberRemoval(userId);
      showToast(t('chat.unmatch.done'));
    },
  });
}
