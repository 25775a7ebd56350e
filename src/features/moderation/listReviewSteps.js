const SINGLE_ITEM_QUEUES = ['profiles', 'selfies'];

/**
 * Returns `{queue, position, status}` for each step of one member's review: a profile or selfie
 * approved earlier, then `decidedItems`, then `claimedItems`, of which the first is on screen.
 */
export function listReviewSteps(decidedItems, claimedItems) {
  const queues = [...decidedItems, ...claimedItems].map(item => item.queue);
  // Beside a report, an earlier approval would read as an answer to it.
  const earlierQueues = queues.includes('reports')
    ? []
    : claimedItems[0].member.approvedQueues.filter(
        queue => SINGLE_ITEM_QUEUES.includes(queue) && !queues.includes(queue),
      );
  // A decision on a report is about its content, so "rejected" would mean that it was upheld.
  const decidedSubmissions = decidedItems.filter(item => item.queue !== 'reports');
  return [
    ...earlierQueues.map(queue => ({ queue, status: 'approved' })),
    ...decidedSubmissions.map(({ queue, position, decision }) => ({
      queue,
      position,
      status: decision === 'approve' ? 'approved' : 'rejected',
    })),
    ...claimedItems.map(({ queue, position }, index) => ({
      queue,
      position,
      status: index === 0 ? 'current' : 'waiting',
    })),
  ];
}
