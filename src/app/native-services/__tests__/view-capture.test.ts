import { captureRef } from 'react-native-view-shot';
import { createNativeAssistantServices } from '../assistant';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'cG5n') }));

it('captures a view as a base64 PNG, with no temporary file', async () => {
  const view = {};

  const picture = await createNativeAssistantServices().viewCapture.capturePng(view);

  expect(picture).toBe('cG5n');
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
