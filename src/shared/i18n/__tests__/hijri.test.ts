import { renderHook } from '@testing-library/react-native';
import { useAppearanceStore } from '@/shared/appearance';
import { setShowsHijriDate, useFormatters } from '..';

function getFormatters(language, showsHijriDate = true) {
  useAppearanceStore.setState({ language });
  setShowsHijriDate(showsHijriDate);
  return renderHook(useFormatters).result.current;
}

it.each([
  ['en', '1 Ramadan 1445'],
  ['ar', '١ رمضان ١٤٤٥'],
])('writes the Umm al-Qura date in %s', (language, expected) => {
  expect(getFormatters(language).formatHijriDate('2024-03-11')).toBe(expected);
});

it("takes the day from the organization's time zone", () => {
  expect(getFormatters('en').formatHijriDate('2024-03-10T21:30:00Z')).toBe('1 Ramadan 1445');
});

it('puts it beside the Gregorian date of a heading', () => {
  expect(getFormatters('en').formatDayHeading('2024-03-11')).toMatch(/11 March 2024 · 1 Ramadan 1445$/);
});

it('gives none while the option is off', () => {
  expect(getFormatters('en', false).formatHijriDate('2024-03-11')).toBeNull();
});

it("gives none outside the calendar's table", () => {
  expect(getFormatters('en').formatHijriDate('2090-01-01')).toBeNull();
});
