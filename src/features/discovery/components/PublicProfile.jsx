export function PublicProfile() {
  return null;
}
