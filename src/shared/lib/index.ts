export { getWeekday, getWeekdayIndex, isWeekend } from './calendar';
export { createCoalescingQueue } from './coalescing-queue';
export { isAppVisible, isAudioAvailable, useDeviceStore, useIsOnline } from './device-store';
export { getBackoffDelay, MINUTE_MS, useDebouncedValue, useNow } from './timing';
export {
  foldText,
  getTextDirection,
  hasArabicScript,
  isolateText,
  toArabicDigits,
  toLatinDigits,
} from './text';
export type { Direction } from './text';
export { useRequiredContext } from './use-required-context';
export { TaskQueue } from './task-queue';
