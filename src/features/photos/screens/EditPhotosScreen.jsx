export function EditPhotosScreen() {
  return null;
}
