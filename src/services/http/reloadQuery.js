/** Fetches `queryKey` again after a change on the server. */
export async function reloadQuery(queryClient, queryKey) {
  // A first request that is still pending would otherwise be kept, though it predates the change.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  // eslint-disable-next-line no-restricted-properties -- The rule sends every other caller here.
  await queryClient.invalidateQueries({ queryKey });
}
