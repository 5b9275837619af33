import { expect, test } from '@jest/globals';
import { formatPickerDate, parsePickerValue } from './picker-value';

test.each<['date' | 'time', string]>([
  ['date', '2027-03-14'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('preserves the %s %s through a round trip', (mode, value) => {
  expect(formatPickerDate(mode, parsePickerValue(mode, value))).toBe(value);
});
