import { getCalendarWeek, listWeekDays } from '../week';

it.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-09', '2027-01-15'],
])('finds the week of a Sunday when weeks start on weekday %i', (firstWeekday, weekStart, weekEnd) => {
  expect(getCalendarWeek('2027-01-10', firstWeekday)).toEqual({ weekStart, weekEnd });
});

it('lists the days of a shortened week across the end of a year', () => {
  expect(listWeekDays({ weekStart: '2026-12-31', weekEnd: '2027-01-02' })).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});
