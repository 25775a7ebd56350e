export function createBrowserImagePicker() {
  return {};
}
