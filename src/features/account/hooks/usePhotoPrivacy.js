import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reloadQuery } from '../../../services/http/reloadQuery.js';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { clearAllPhotoCaches, clearPhotoMemoryCache } from '../../../services/photoCache.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/** Returns `evictPhotos(userId)`, which drops a member's profile and clear photos from memory. */
export function usePhotoEviction() {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  return userId => {
    // A reset drops the cached profile at once. An invalidation would show it until the refetch.
    queryClient.resetQueries({ queryKey: [...QUERY_KEYS.profiles, userId] });
    clearPhotoMemoryCache().catch(crashReporter.recordError);
  };
}

/** Reloads a member's profile when a match starts, and evicts the clear photos when it ends. */
export function usePhotoPrivacy() {
  const { session } = useServices();
  const queryClient = useQueryClient();

  useSocketEvent(SOCKET_EVENTS.matchNew, () => {
    reloadQuery(queryClient, QUERY_KEYS.profiles);
  });

  useMemberRemovalListener(usePhotoEviction());

  useEffect(() => session.addSignOutListener(clearAllPhotoCaches), [session]);
}
