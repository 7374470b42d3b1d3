const NOISE_FLOOR_DECIBELS = -50;

/** Maps a microphone reading to the API's scale of 0 to 100. */
export function convertToLevel(decibels: number): number {
  return Math.round(Math.min(Math.max(1 - decibels / NOISE_FLOOR_DECIBELS, 0), 1) * 100);
}

/** Returns `count` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(Math.floor(((index + 1) * levels.length) / count), start + 1);
    return Math.round(levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start));
  });
}
