import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { useUpdateProfile } from '../api.js';
import { snapToGrid } from '@wiama/common/locationGrid.js';

async function requestPosition({ permissions, location }) {
  const permissionStatus = await permissions.requestPermission('location');
  if (permissionStatus !== 'granted') {
    return { failure: permissionStatus };
  }
  const position = await location.findPosition();
  // Snapping here keeps the exact position on the phone. The server snaps again for other clients.
  return position ? { position: snapToGrid(position) } : { failure: 'unavailable' };
}

/**
 * Saves the member's location from the phone's position or from a city. `failure` is why the last
 * position request failed: 'denied', 'blocked' or 'unavailable'.
 */
export function useLocationEditor() {
  const services = useServices();
  const { lat, lng } = useAccount(account => account.profile);
  const updateProfile = useUpdateProfile({
    // The account has no cityId to compare with the request's.
    isStored: ({ profile }) => profile.lat !== lat || profile.lng !== lng,
  });
  const positionRequest = useMutation({ mutationFn: () => requestPosition(services) });

  return {
    failure: positionRequest.isError ? 'unavailable' : positionRequest.data?.failure,
    isBusy: positionRequest.isPending || updateProfile.isPending,
    saveCurrentPosition() {
      positionRequest.mutate(undefined, {
        onSuccess: ({ position }) => position && updateProfile.mutate(position),
      });
    },
    saveCity(cityId) {
      // The reset drops the onSuccess above, so a late position cannot replace the chosen city.
      positionRequest.reset();
      updateProfile.mutate({ cityId });
    },
  };
}
