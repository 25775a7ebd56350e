import pLimit from 'p-limit';

const MAX_CONCURRENT_UPLOAD_COUNT = 32;
const MAX_CONCURRENT_UPLOAD_COUNT_PER_MEMBER = 2;

/**
 * Bounds the request bodies that this process holds in memory, and one member's share of them. A
 * waiting request is not read, so TCP backpressure pauses its sender.
 */
export function createUploadQueue() {
  const limitProcessUploads = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);
  const memberQueuesByUserId = new Map();

  return {
    /** Resolves to the result of `handleUpload()`, which starts once both limits allow it. */
    async runUpload(userId, handleUpload) {
      const memberQueue = memberQueuesByUserId.get(userId) ?? {
        limitUploads: pLimit(MAX_CONCURRENT_UPLOAD_COUNT_PER_MEMBER),
        uploadCount: 0,
      };
      memberQueuesByUserId.set(userId, memberQueue);
      memberQueue.uploadCount += 1;
      try {
        return await memberQueue.limitUploads(() => limitProcessUploads(handleUpload));
      } finally {
        memberQueue.uploadCount -= 1;
        if (memberQueue.uploadCount === 0) {
          memberQueuesByUserId.delete(userId);
        }
      }
    },
  };
}
