export function LikedYouScreen() {
  return null;
}
