export function LegalDocumentScreen() {
  return null;
}
