import { isWeekend } from '../calendar';

it.each([
  [0, ['2027-01-15', '2027-01-16']],
  [1, ['2027-01-16', '2027-01-17']],
])('puts the weekend at the end of a week that starts on weekday %i', (firstWeekday, expectedDays) => {
  const days = ['2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18'];

  expect(days.filter(day => isWeekend(day, firstWeekday))).toEqual(expectedDays);
});
