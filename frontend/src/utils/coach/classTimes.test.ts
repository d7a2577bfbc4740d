import { getCalendars } from 'expo-localization';

import { formatHour, formatTimeRange, moveToWeekday } from './classTimes';
import { resetClockFormatter } from '../dateFormat';

beforeEach(resetClockFormatter);

describe('moveToWeekday', () => {
  it('puts Sunday last in a week that starts on Monday', () => {
    expect(moveToWeekday('2027-01-06', 7, 1)).toBe('2027-01-10');
  });

  it('puts Sunday first in a week that starts on Sunday', () => {
    expect(moveToWeekday('2027-01-06', 7, 0)).toBe('2027-01-03');
  });
});

it('omits the minutes of an hour on a 12-hour clock', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);

  expect(formatHour('18')).toMatch(/^6\sPM$/);
});

it('formats a range across midnight on a 24-hour clock', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(formatTimeRange({ startTime: '23:30', durationMin: 75 })).toBe('23:30–00:45');
});
