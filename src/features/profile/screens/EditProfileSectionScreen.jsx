export function EditProfileSectionScreen() {
  return null;
}
