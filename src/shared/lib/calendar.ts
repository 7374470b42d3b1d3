const WORK_DAY_COUNT = 5;

/** `day` is `YYYY-MM-DD`. 0 is Sunday. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}

/** From 0 to 6. `firstWeekday` is the organization's week start, where 0 is Sunday. */
export function getWeekdayIndex(day: string, firstWeekday: number): number {
  return (getWeekday(day) - firstWeekday + 7) % 7;
}

export function isWeekend(day: string, firstWeekday: number): boolean {
  return getWeekdayIndex(day, firstWeekday) >= WORK_DAY_COUNT;
}
