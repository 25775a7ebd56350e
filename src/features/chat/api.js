import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { announceMemberRemoval } from '../../services/memberRemoval.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { showToast } from '../../services/toasts.js';
import { useChatClient } from './ChatProvider.jsx';

/** Loads the page before the oldest cached message. The query holds only the request's status. */
export function useHistoryPageQuery(chat, isEnabled) {
  const { synchronizer } = useChatClient();
  return useQuery({
    queryKey: ['chatHistory', chat.id, chat.oldestSequence],
    async queryFn() {
      await synchronizer.loadHistoryPage(chat.id, chat.oldestSequence);
      return null;
    },
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useUnmatch({ matchId, userId }) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: () => httpClient.delete(`/matches/${matchId}`),
    onSuccess() {
      announceMemberRemoval(userId);
      showToast(t('chat.unmatch.done'));
    },
  });
}
