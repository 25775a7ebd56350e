import { useMemo } from 'react';
import { useAccount } from '../../account/api.js';
import { useReorderPhotos } from '../api.js';

/** Returns the member's photos. A new order shows at once, and reverts if the server refuses it. */
export function usePhotoOrder() {
  const savedPhotos = useAccount(account => account.photos);
  const { mutate: reorderPhotos, isPending, variables: photoIds } = useReorderPhotos();

  const photos = useMemo(() => {
    if (!isPending) {
      return savedPhotos;
    }
    return [...savedPhotos].sort(
      (first, second) => photoIds.indexOf(first.id) - photoIds.indexOf(second.id),
    );
  }, [isPending, photoIds, savedPhotos]);

  return { photos, reorderPhotos };
}
