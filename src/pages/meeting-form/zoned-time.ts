/** A date and time of day on the clocks of a time zone: `YYYY-MM-DD` and `HH:mm`. */
export type WallTime = { day: string; time: string };

export function convertToWallTime(timeMs: number, timeZone: string): WallTime {
  const format = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat('en-GB', { ...options, timeZone }).format(timeMs);
  return {
    day: format({ day: '2-digit', month: '2-digit', year: 'numeric' }).split('/').reverse().join('-'),
    time: format({ hour: '2-digit', minute: '2-digit' }),
  };
}

function parseAsUtc({ day, time }: WallTime): number {
  return Date.parse(`${day}T${time}:00Z`);
}

export function convertToInstant(wallTime: WallTime, timeZone: string): number {
  const correctEstimate = (timeMs: number): number =>
    timeMs + parseAsUtc(wallTime) - parseAsUtc(convertToWallTime(timeMs, timeZone));
  // The first correction can cross a daylight saving change.
  return correctEstimate(correctEstimate(parseAsUtc(wallTime)));
}
