export function useSubscriptionSync() {}
