export function createFakeProjectsServices() {
  return {};
}
