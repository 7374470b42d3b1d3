export function createFakeDocumentsServices() {
  return {};
}
