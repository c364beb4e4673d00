import {
  formatAge,
  formatCountdown,
  formatRelativeTime,
} from '../../../src/utils/format/formatDuration';

const NOW = Date.parse('2027-01-09T16:12:00+05:30');
const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

describe('formatCountdown', () => {
  it.each([
    [-SECOND, '00:00'],
    [0, '00:00'],
    [1, '00:01'],
    [102 * SECOND, '01:42'],
    [HOUR - SECOND, '59:59'],
    [HOUR - 1, '1h 0m'],
    [2 * HOUR + 14 * MINUTE, '2h 14m'],
    [3 * DAY + 4 * HOUR, '3d 4h'],
    [45 * DAY, '45d 0h'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    [-MINUTE, 'Just now'],
    [4 * SECOND, 'Just now'],
    [18 * SECOND, '18 s ago'],
    [MINUTE, '1 min ago'],
    [2 * HOUR, '2 h ago'],
    [DAY, 'Yesterday'],
    [4 * DAY, '5 Jan'],
  ])('formats an age of %d ms as %s', (elapsedMs, expected) => {
    expect(formatRelativeTime(NOW - elapsedMs, NOW)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [59 * SECOND, 'Now'],
    [14 * MINUTE, '14m'],
    [3 * HOUR - 1, '2h'],
    [45 * DAY, '45d'],
  ])('formats an age of %d ms as %s', (elapsedMs, expected) => {
    expect(formatAge(NOW - elapsedMs, NOW)).toBe(expected);
  });
});
