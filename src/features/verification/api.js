import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountWriter } from '../account/api.js';

// On Android the timeout spans the whole transfer.
const UPLOAD_TIMEOUT_MS = 60_000;

// The server may already hold a selfie: one from another phone, or one whose response was lost.
function isAccountOutdated(error) {
  return error.code === 'selfie_pending' || error.code === 'already_verified';
}

function reloadAccount(queryClient) {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
}

function getRenewalDelayMs({ state: { data: challenge } }) {
  return challenge ? challenge.expiresInSeconds * 1000 - UPLOAD_TIMEOUT_MS : Infinity;
}

/** The query of a pose challenge. It is renewed while enough time remains to upload an answer. */
export function useChallengeQuery() {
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
    staleTime: getRenewalDelayMs,
    refetchInterval: getRenewalDelayMs,
    gcTime: 0,
  });
}

async function postSelfie(httpClient, selfie, onProgress) {
  const form = new FormData();
  form.append('mediaType', 'selfie');
  form.append('challengeId', selfie.challengeId);
  form.append('isMirrored', String(selfie.frontFrame.isMirrored));
  form.append('allowFaceMatching', String(selfie.allowFaceMatching));
  form.append('frontFile', selfie.frontFrame.uploadPart);
  form.append('poseFile', selfie.poseFrame.uploadPart);
  const response = await httpClient.post('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal: selfie.signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

// A reload can overtake the upload's response, and may already hold the decision on this selfie.
function addSelfieIfMissing(account, selfie) {
  if (!account || account.selfie?.id === selfie.id) {
    return account;
  }
  return { ...account, profile: { ...account.profile, verification: selfie.status }, selfie };
}

/** Uploads `{challengeId, allowFaceMatching, frontFrame, poseFrame, signal}` to POST /media. */
export function useUploadSelfie({ onProgress, onError }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: selfie => postSelfie(httpClient, selfie, onProgress),
    onMutate: () => onProgress(0),
    onSuccess({ id, status }, { allowFaceMatching: allowsFaceMatching }) {
      const selfie = { id, status, allowsFaceMatching, rejectReason: null, rejectNote: null };
      queryClient.setQueryData(QUERY_KEYS.account, account => addSelfieIfMissing(account, selfie));
    },
    onError: error => (isAccountOutdated(error) ? reloadAccount(queryClient) : onError(error)),
  });
}

export function useWithdrawFaceMatchingConsent() {
  const { httpClient } = useServices();
  return useApiMutation({
    mutationFn: async () => (await httpClient.delete('/me/face-matching-consent')).data,
    scope: { id: 'account' },
    onSuccess: useAccountWriter(),
  });
}
