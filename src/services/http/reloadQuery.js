/** Fetches `queryKey` again after a change on the server. */
export async function reloadQuery(queryClient, queryKey) {
  // A first request that is still pending would otherwise be kept, though it predates the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
