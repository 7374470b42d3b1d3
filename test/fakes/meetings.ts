export function createFakeMeetingsServices() {
  return {};
}
