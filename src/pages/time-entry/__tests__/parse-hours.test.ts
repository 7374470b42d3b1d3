import { parseHours } from '../parse-hours';

it.each([
  ['7:30', 450],
  ['7.5', 450],
  ['7,5', 450],
  ['٧٫٥', 450],
  ['٧:٣٠', 450],
  [' 8 ', 480],
  [':45', 45],
  ['.25', 15],
  ['0.33', 20],
])('reads "%s" as %i minutes', (text, expectedMinutes) => {
  expect(parseHours(text)).toBe(expectedMinutes);
});

it.each(['', '.', '7:5', '7:60', '-1', '1e1', '7.5.1', '730', 'seven'])('refuses "%s"', text => {
  expect(parseHours(text)).toBeNull();
});
