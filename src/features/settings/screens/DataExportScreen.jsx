export function DataExportScreen() {
  return null;
}
