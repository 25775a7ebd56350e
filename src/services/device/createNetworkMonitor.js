export function createNetworkMonitor() {
  return {};
}
