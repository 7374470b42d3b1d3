import { captureRef } from 'react-native-view-shot';
import type { AssistantServices } from '@/shared/services';

export function createNativeAssistantServices(): AssistantServices {
  return { viewCapture: { capturePng: view => captureRef(view, { format: 'png', result: 'base64' }) } };
}
