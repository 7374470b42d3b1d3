import type { AssistantServices } from '@/shared/services';

export function createNativeAssistantServices(): AssistantServices {
  return {};
}
