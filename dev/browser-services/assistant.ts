import { toPng } from 'html-to-image';
import type { AssistantServices } from '@/shared/services';

const PIXEL_RATIO = 3;

export function createBrowserAssistantServices(): AssistantServices {
  return {
    viewCapture: {
      async capturePng(view) {
        if (!(view instanceof HTMLElement)) {
          throw new TypeError('view: react-native-web did not return an HTMLElement');
        }
        const dataUrl = await toPng(view, { pixelRatio: PIXEL_RATIO });
        return dataUrl.slice(dataUrl.indexOf(',') + 1);
      },
    },
  };
}
