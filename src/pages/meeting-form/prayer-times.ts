import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import type { OrganizationSettings } from '@/shared/api';
import { convertToHijri } from '@/shared/i18n';
import { getWeekday, MINUTE_MS } from '@/shared/lib';
import { convertToWallTime } from './zoned-time';

export type Prayer = { name: 'fajr' | 'dhuhr' | 'jumuah' | 'asr' | 'maghrib' | 'isha'; timeMs: number };

const FRIDAY = 5;
const RAMADAN_INDEX = 8;
// Umm al-Qura puts Isha 90 minutes after Maghrib, and 120 in Ramadan.
const RAMADAN_ISHA_INTERVAL_MIN = 120;
// From the call to prayer until the congregation has finished.
const PRAYER_DURATION_MIN = 30;
const JUMUAH_DURATION_MIN = 60;

export function listPrayers(
  day: string,
  { latitude, longitude }: OrganizationSettings['location'],
): Prayer[] {
  const method = CalculationMethod.UmmAlQura();
  if (convertToHijri(day)?.monthIndex === RAMADAN_INDEX) {
    method.ishaInterval = RAMADAN_ISHA_INTERVAL_MIN;
  }
  // adhan reads the calendar day from the date's fields in the device's time zone.
  const times = new PrayerTimes(new Coordinates(latitude, longitude), new Date(`${day}T12:00:00`), method);
  return (['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const).map(name => ({
    name: name === 'dhuhr' && getWeekday(day) === FRIDAY ? 'jumuah' : name,
    timeMs: times[name].getTime(),
  }));
}

export function listOverlappingPrayers(
  startMs: number,
  endMs: number,
  organization: OrganizationSettings,
): Prayer[] {
  const days = new Set([startMs, endMs].map(timeMs => convertToWallTime(timeMs, organization.timeZone).day));
  return [...days]
    .flatMap(day => listPrayers(day, organization.location))
    .filter(({ name, timeMs }) => {
      const durationMin = name === 'jumuah' ? JUMUAH_DURATION_MIN : PRAYER_DURATION_MIN;
      return timeMs < endMs && startMs < timeMs + durationMin * MINUTE_MS;
    });
}
