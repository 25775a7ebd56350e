import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useStoredValue } from '../../services/session/useStoredValue.js';
import { reloadAccount, useAccountMutation } from '../account/api.js';

export function useSaveGuardian(options) {
  return useAccountMutation(
    (httpClient, fields) => httpClient.put('/me/guardian', fields),
    options,
  );
}

export function useRemoveGuardian() {
  return useAccountMutation(httpClient => httpClient.delete('/me/guardian'), {
    isStored: ({ guardian }) => guardian === null,
  });
}

/**
 * Returns the `code` of the invitation that expires at `expiresAt`, and the `creation` mutation.
 * The server keeps only a hash, so `code` is null unless this phone created that invitation.
 */
export function useInvitation(expiresAt) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const [invitation, storeInvitation] = useStoredValue('guardianInvitation');
  const creation = useApiMutation({
    mutationFn: () => httpClient.post('/me/guardian/invitation'),
    onSuccess({ data }) {
      storeInvitation(data);
      return reloadAccount(queryClient);
    },
  });
  return {
    code: invitation && invitation.expiresAt === expiresAt ? invitation.code : null,
    creation,
  };
}

/** Cancels the code, or declines the person who entered it. */
export function useCancelInvitation() {
  return useAccountMutation(httpClient => httpClient.delete('/me/guardian/invitation'), {
    isStored: ({ guardian }) => !guardian?.invitationExpiresAt && !guardian?.guardianship,
  });
}

function isGuardianConfirmed({ guardian }, { guardianshipId }) {
  return guardian?.guardianship?.id === guardianshipId && guardian.guardianship.isConfirmed;
}

/** Its variables are `{guardianshipId}`. */
export function useConfirmGuardian() {
  return useAccountMutation(
    (httpClient, fields) => httpClient.post('/me/guardian/confirmation', fields),
    { isStored: isGuardianConfirmed },
  );
}

export function useAcceptInvitation(options) {
  return useAccountMutation(
    (httpClient, fields) => httpClient.post('/guardianships', fields),
    options,
  );
}

export function useLeaveGuardianship() {
  return useAccountMutation((httpClient, id) => httpClient.delete(`/guardianships/${id}`), {
    isStored: ({ guardianships }, id) =>
      guardianships.every(guardianship => guardianship.id !== id),
  });
}
