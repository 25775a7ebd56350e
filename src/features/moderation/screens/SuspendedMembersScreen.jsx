export function SuspendedMembersScreen() {
  return null;
}
