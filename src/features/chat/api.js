import { Q } from '@nozbe/watermelondb';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground, useIsOnline } from '../../services/deviceStatus.js';
import { reloadQuery } from '../../services/http/reloadQuery.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import {
  emitMemberRemoval,
  subscribeToMemberRemovals,
  useMemberRemovalListener,
} from '../../services/memberRemoval.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { showToast } from '../../services/toasts.js';
import { useChatClient } from './ChatProvider.jsx';
import { findOwnGuardian } from './guardianDisplay.js';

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

/**
 * The mutation of a route that responds with the match, which it stores before `onSuccess`.
 * `isStored(chat, variables)` returns whether the phone's chat record has the call's result.
 */
function useMatchMutation(matchId, { sendRequest, isStored, onSuccess }) {
  const { httpClient } = useServices();
  const { database, synchronizer } = useChatClient();
  return useApiMutation({
    async mutationFn(variables) {
      const { data: match } = await sendRequest(httpClient, variables);
      await synchronizer.receiveMatchUpdate(match);
    },
    subscribeToConfirmation(variables, confirmCall) {
      const subscription = database
        .get('chats')
        .query(Q.where('id', matchId))
        .observeWithColumns(['hides_own_photos', 'guardians'])
        .subscribe(([chat]) => chat && isStored(chat, variables) && confirmCall());
      return () => subscription.unsubscribe();
    },
    onSuccess: () => onSuccess(),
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
export function useSetPhotoAccess(matchId, { onSuccess }) {
  return useMatchMutation(matchId, {
    sendRequest: (httpClient, fields) => httpClient.put(`/matches/${matchId}/photo-access`, fields),
    isStored: (chat, { isGranted }) => chat.hidesOwnPhotos !== isGranted,
    onSuccess,
  });
}

/** Its variables are `{isAdded}`. */
export function useSetGuardianAccess(matchId, { onSuccess }) {
  const path = `/matches/${matchId}/guardian`;
  return useMatchMutation(matchId, {
    sendRequest: (httpClient, { isAdded }) =>
      isAdded ? httpClient.put(path) : httpClient.delete(path),
    isStored: (chat, { isAdded }) => Boolean(findOwnGuardian(chat)) === isAdded,
    onSuccess,
  });
}

/** Its variables are `{unmatchMessageId}`. */
export function useUnmatch({ matchId, userId }) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  const { socket } = useAccountScope();
  return useApiMutation({
    mutationFn: data => httpClient.delete(`/matches/${matchId}`, { data }),
    subscribeToConfirmation: (_variables, confirmCall) =>
      subscribeToMemberRemovals(socket, removedUserId => removedUserId === userId && confirmCall()),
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
  useMemberRemovalListener(() => reloadQuery(queryClient, UNMATCH_MESSAGES_KEY));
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
