import { useState } from 'react';

/** FlashList ignores inserted rows for 100 ms after its initial scroll. */
const SETTLE_DELAY_MS = 300;

type InitialPosition = { settled: Promise<void>; handleLoad: () => void };

/** Rows that are prepended before `settled` resolves would move the list away from its anchor. */
export function useInitialPosition(): InitialPosition {
  const [position] = useState<InitialPosition>(() => {
    let resolveSettled: () => void;
    const settled = new Promise<void>(resolve => {
      resolveSettled = resolve;
    });
    return { settled, handleLoad: () => setTimeout(resolveSettled, SETTLE_DELAY_MS) };
  });
  return position;
}
