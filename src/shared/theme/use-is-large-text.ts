import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.15;

/** Whether the phone's text size setting is large enough that rows should stack or wrap their text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
