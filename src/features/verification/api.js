import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { postMedia, UPLOAD_TIMEOUT_MS } from '../../services/http/postMedia.js';
import { useAutomaticMutation } from '../../services/http/useAutomaticMutation.js';
import { useDeduplicatedMutation } from '../../services/http/useDeduplicatedMutation.js';
import { QUERY_KEYS } from '../../services/queryKeys.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { reloadAccount, updateCachedAccount, useAccountMutation } from '../account/api.js';

const UNDECIDED_SELFIE = { rejectReason: null, rejectNote: null, needsFacePhoto: false };

// The server may already hold a selfie, from another phone or one whose response was lost, or have
// rejected the last photo.
function isAccountOutdated(error) {
  return ['selfie_pending', 'already_verified', 'photo_required'].includes(error.code);
}

/**
 * Requests a pose challenge on mount, and another at each `mutate`. `challenge` is the latest one,
 * or null. After its `renewalTime`, too little time remains to upload an answer.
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
      // The previous challenge has expired, or this request may have replaced it.
      setChallenge(null);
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
      const selfie = { id, status, allowsFaceMatching, ...UNDECIDED_SELFIE };
      updateCachedAccount(queryClient, account => addSelfieIfMissing(account, selfie));
      // A reload in progress may have read the account before the selfie was stored.
      if (queryClient.isFetching({ queryKey: QUERY_KEYS.account })) {
        reloadAccount(queryClient);
      }
    },
    async onError(error) {
      // Only the account tells whether an upload without a response was stored.
      const reload = reloadAccount(queryClient);
      if (isAccountOutdated(error)) {
        await reload;
      } else {
        onError(error);
      }
    },
  });
}

export function useWithdrawFaceMatchingConsent() {
  return useAccountMutation(httpClient => httpClient.delete('/me/face-matching-consent'), {
    isStored: ({ selfie }) => !selfie?.allowsFaceMatching,
  });
}
