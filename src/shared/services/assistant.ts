import type { View } from 'react-native';

export type ViewCapture = {
  /** Resolves to a base64 PNG of `view`, which must not be collapsable. Transparent areas stay transparent. */
  capturePng: (view: View) => Promise<string>;
};

export type AssistantServices = { viewCapture: ViewCapture };
