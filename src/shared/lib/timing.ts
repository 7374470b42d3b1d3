import { useEffect, useState } from 'react';

export const MINUTE_MS = 60_000;

const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 20_000;

/** Exponential, with jitter so that clients do not return to a restarted server together. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(BASE_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function useDebouncedValue<Value>(value: Value, delayMs = 250): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** The current time in milliseconds. The calling component re-renders every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
