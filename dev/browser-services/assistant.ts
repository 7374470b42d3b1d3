import type { AssistantServices } from '@/shared/services';

export function createBrowserAssistantServices(): AssistantServices {
  return {};
}
