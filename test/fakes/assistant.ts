const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function createFakeAssistantServices() {
  return { viewCapture: { capturePng: jest.fn(async () => ONE_PIXEL_PNG) } };
}
