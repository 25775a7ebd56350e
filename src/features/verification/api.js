import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { postMedia, UPLOAD_TIMEOUT_MS } from '../../services/http/postMedia.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { useDeduplicatedMutation } from '../../services/http/useDeduplicatedMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { reloadAccount, updateCachedAccount, useAccountMutation } from '../account/api.js';

// The server may already hold a selfie: one from another phone, or one whose response was lost.
function isAccountOutdated(error) {
  return error.code === 'selfie_pending' || error.code === 'already_verified';
}

/**
 * Requests a pose challenge on mount, and another at each `mutate`. `challenge` is the latest one.
 * After its `renewalTime`, too little time remains to upload an answer.
 */
export function useChallengeRequest() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const [challenge, setChallenge] = useState(null);
  const { error, isPending, mutate } = useAutomaticMutation({
    mutationFn: async () => (await httpClient.post('/me/selfie-challenge')).data,
    isEnabled: challenge === null,
    onSuccess({ id, pose, expiresInSeconds }) {
      const renewalTime = Date.now() + expiresInSeconds * 1000 - UPLOAD_TIMEOUT_MS;
      setChallenge({ id, pose, renewalTime });
    },
    async onError(requestError) {
      if (isAccountOutdated(requestError)) {
        await reloadAccount(queryClient);
      }
    },
  });
  return { challenge, error, isPending, mutate };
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

// A reload can finish before the upload does, and may already hold the decision on this selfie.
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
  return useDeduplicatedMutation({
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
