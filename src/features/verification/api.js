import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { postMedia, UPLOAD_TIMEOUT_MS } from '../../services/http/postMedia.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { reloadAccount, updateCachedAccount, useAccountMutation } from '../account/api.js';

// The server may already hold a selfie: one from another phone, or one whose response was lost.
function isAccountOutdated(error) {
  return error.code === 'selfie_pending' || error.code === 'already_verified';
}

function getRenewalDelayMs({ state: { data: challenge } }) {
  return challenge ? challenge.expiresInSeconds * 1000 - UPLOAD_TIMEOUT_MS : Infinity;
}

/** The query of a pose challenge. `options` go to useQuery. */
export function useChallengeQuery(options) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['selfieChallenge'],
    async queryFn({ client }) {
      try {
        return (await httpClient.post('/me/selfie-challenge')).data;
      } catch (error) {
        if (isAccountOutdated(error)) {
          await reloadAccount(client);
        }
        throw error;
      }
    },
    staleTime: Infinity,
    gcTime: 0,
    ...options,
  });
}

/**
 * While `isEnabled`, renews the challenge so that enough time always remains to upload an answer.
 * Returns a function that renews it at once.
 */
export function useChallengeRenewal(isEnabled) {
  const { refetch } = useChallengeQuery({
    enabled: isEnabled,
    staleTime: getRenewalDelayMs,
    refetchInterval: getRenewalDelayMs,
  });
  return refetch;
}

function createSelfieFields({ challengeId, allowFaceMatching, frontFrame, poseFrame }) {
  return {
    mediaType: 'selfie',
    challengeId,
    isMirrored: String(frontFrame.isMirrored),
    allowFaceMatching: String(allowFaceMatching),
    frontFile: frontFrame.uploadPart,
    poseFile: poseFrame.uploadPart,
  };
}

// A reload can overtake the upload's response, and may already hold the decision on this selfie.
function addSelfieIfMissing(account, selfie) {
  if (account.selfie?.id === selfie.id) {
    return account;
  }
  return { ...account, profile: { ...account.profile, verification: selfie.status }, selfie };
}

/** Uploads `{challengeId, allowFaceMatching, frontFrame, poseFrame, signal}` to POST /media. */
export function useUploadSelfie({ onProgress, onError }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ signal, ...selfie }) =>
      postMedia(httpClient, createSelfieFields(selfie), { signal, onProgress }),
    onMutate: () => onProgress(0),
    onSuccess({ id, status }, { allowFaceMatching: allowsFaceMatching }) {
      const selfie = { id, status, allowsFaceMatching, rejectReason: null, rejectNote: null };
      updateCachedAccount(queryClient, account => addSelfieIfMissing(account, selfie));
    },
    onError: error => (isAccountOutdated(error) ? reloadAccount(queryClient) : onError(error)),
  });
}

export function useWithdrawFaceMatchingConsent() {
  return useAccountMutation(httpClient => httpClient.delete('/me/face-matching-consent'));
}
