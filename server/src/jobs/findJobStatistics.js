/**
 * Resolves to `{queue, waitingCount, oldestCreatedAt, failedCount}` for each of `jobs`. A failed job
 * has used all its retries, and is counted until pg-boss archives it after 12 hours.
 */
export function findJobStatistics(client, jobs) {
  return client.queryRows(
    `SELECT name AS queue,
            count(*) FILTER (WHERE state <> 'failed') AS waiting_count,
            min(created_on) FILTER (WHERE state <> 'failed') AS oldest_created_at,
            count(*) FILTER (WHERE state = 'failed') AS failed_count
     FROM unnest($1::text[]) queues (name)
     LEFT JOIN (
       SELECT name, state, created_on FROM pgboss.job WHERE state IN ('created', 'retry', 'failed')
     ) job USING (name)
     GROUP BY name`,
    [jobs.map(job => job.name)],
  );
}
