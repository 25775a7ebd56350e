import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground, useIsOnline } from '../../services/deviceStatus.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { emitMemberRemoval, useMemberRemovalListener } from '../../services/memberRemoval.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { showToast } from '../../services/toasts.js';
import { useChatClient } from './ChatProvider.jsx';

const UNMATCH_MESSAGES_KEY = ['unmatchMessages'];

/** Fetches and stores the page of messages before `beforeSequence`, unless that is null. */
export function useHistoryRequest(matchId, beforeSequence) {
  const { synchronizer } = useChatClient();
  const isOnline = useIsOnline();
  const { isError, mutate } = useAutomaticMutation({
    mutationFn: sequence => synchronizer.loadHistoryPage(matchId, sequence),
    variables: beforeSequence,
    isEnabled: beforeSequence !== null,
  });
  return { isOffline: !isOnline, isError, retryRequest: () => mutate(beforeSequence) };
}

/** The mutation of a route that responds with a match, which it stores before `onSuccess`. */
function useMatchMutation(sendRequest, { onSuccess }) {
  const { httpClient } = useServices();
  const { synchronizer } = useChatClient();
  return useApiMutation({
    mutationFn: variables => sendRequest(httpClient, variables),
    async onSuccess({ data: match }) {
      await synchronizer.receiveMatchUpdate(match);
      onSuccess();
    },
  });
}

/** Marks a new `chat` as opened on this phone, and on the server for the member's other phones. */
export function useMarkChatOpened({ id: matchId, isNew }) {
  const { crashReporter, httpClient } = useServices();
  const { markChatOpened } = useChatClient();
  const [wasNew] = useState(isNew);
  // A pressed notification can open the chat just before the app returns and locks.
  const isEnabled = useIsForeground() && wasNew;

  useEffect(() => {
    if (isEnabled) {
      markChatOpened(matchId).catch(crashReporter.recordError);
    }
  }, [crashReporter, isEnabled, markChatOpened, matchId]);

  useAutomaticMutation({
    mutationFn: () => httpClient.put(`/matches/${matchId}/opened`),
    isEnabled,
  });
}

/** Its variables are `{isGranted}`. */
export function useSetPhotoAccess(matchId, options) {
  return useMatchMutation(
    (httpClient, fields) => httpClient.put(`/matches/${matchId}/photo-access`, fields),
    options,
  );
}

/** Its variables are `{isAdded}`. */
export function useSetGuardianAccess(matchId, options) {
  const path = `/matches/${matchId}/guardian`;
  return useMatchMutation(
    (httpClient, { isAdded }) => (isAdded ? httpClient.put(path) : httpClient.delete(path)),
    options,
  );
}

/** Its variables are `{unmatchMessageId}`. */
export function useUnmatch({ matchId, userId }) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: data => httpClient.delete(`/matches/${matchId}`, { data }),
    onSuccess() {
      emitMemberRemoval(userId);
      showToast(t('chat.unmatch.done'));
    },
  });
}

/**
 * Returns the newest unmatch message that the member has not dismissed. The server can drop one at
 * any time, so it is fetched only when the screen is focused, and is not persisted.
 */
export function useUnmatchMessage() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  useMemberRemovalListener(() => queryClient.invalidateQueries({ queryKey: UNMATCH_MESSAGES_KEY }));
  const { data } = useQuery({
    queryKey: UNMATCH_MESSAGES_KEY,
    queryFn: async () => (await httpClient.get('/me/unmatch-messages')).data.unmatchMessages,
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return data?.[0];
}

export function useDismissUnmatchMessage() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: matchId => httpClient.put(`/me/unmatch-messages/${matchId}/seen`),
    async onSuccess(_response, matchId) {
      await queryClient.cancelQueries({ queryKey: UNMATCH_MESSAGES_KEY });
      queryClient.setQueryData(UNMATCH_MESSAGES_KEY, unmatchMessages =>
        unmatchMessages.filter(message => message.matchId !== matchId),
      );
    },
  });
}
