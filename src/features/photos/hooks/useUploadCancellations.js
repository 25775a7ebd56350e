import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { createRetryingTask } from '../../../services/createRetryingTask.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { reportUnexpectedError } from '../../../services/http/RequestError.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useStoredValue } from '../../../services/session/useStoredValue.js';
import { reloadAccount } from '../../account/api.js';

// Aborting an upload does not undo it once the server has the file. Each cancellation is therefore
// stored on the phone until the server confirms it, also after a restart.
const STORAGE_KEY = 'cancelledUploadIds';
const RETRY_DELAY_MS = 1000;

/** Returns `queueCancellation(clientId)`, which useUploadCancellationSync then sends. */
export function useUploadCancellationQueue() {
  const [, storeClientIds] = useStoredValue(STORAGE_KEY);
  return clientId => storeClientIds(clientIds => [...(clientIds ?? []), clientId]);
}

/** Sends the queued cancellations one at a time, and repeats one after a transient failure. */
export function useUploadCancellationSync() {
  const { crashReporter, httpClient } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [queuedClientIds, storeClientIds] = useStoredValue(STORAGE_KEY);
  const nextClientId = queuedClientIds?.[0];

  const sendCancellation = useEffectEvent(async clientId => {
    try {
      await httpClient.delete(`/me/uploads/${clientId}`);
    } catch (error) {
      // After a refusal, the reload below shows the photo that the server kept.
      if (error.isTransient) {
        throw error;
      }
    }
    storeClientIds(clientIds => clientIds.filter(queuedId => queuedId !== clientId));
    reloadAccount(queryClient);
  });

  useEffect(() => {
    if (!nextClientId || !isOnline) {
      return undefined;
    }
    const task = createRetryingTask(() => sendCancellation(nextClientId), {
      retryDelayMs: RETRY_DELAY_MS,
      reportError: error => reportUnexpectedError(crashReporter, error),
    });
    task.startTask();
    return task.stopTask;
  }, [crashReporter, isOnline, nextClientId]);
}
