import pLimit from 'p-limit';
import { createMemberQueues } from '../../http/createMemberQueues.js';

const MAX_CONCURRENT_UPLOAD_COUNT = 32;
const MAX_CONCURRENT_UPLOAD_COUNT_PER_MEMBER = 2;

/**
 * Bounds the request bodies that this process holds in memory, and one member's share of them. A
 * waiting request is not read, so TCP backpressure pauses its sender.
 */
export function createUploadQueue() {
  const limitProcessUploads = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);
  const memberQueues = createMemberQueues({ concurrency: MAX_CONCURRENT_UPLOAD_COUNT_PER_MEMBER });

  return {
    /** Resolves to the result of `handleUpload()`, which starts once both limits allow it. */
    runUpload: (userId, handleUpload) =>
      memberQueues.runTask(userId, () => limitProcessUploads(handleUpload)),
  };
}
