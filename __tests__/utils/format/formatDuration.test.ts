import {
  formatAge,
  formatCountdown,
  formatRelativeTime,
} from '../../../src/utils/format/formatDuration';

const NOW_MS = Date.parse('2027-01-09T16:12:00+05:30');
const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

describe('formatCountdown', () => {
  it.each([
    [-SECOND_MS, '00:00'],
    [0, '00:00'],
    [1, '00:01'],
    [102 * SECOND_MS, '01:42'],
    [HOUR_MS - SECOND_MS, '59:59'],
    [HOUR_MS - 1, '1h 0m'],
    [2 * HOUR_MS + 14 * MINUTE_MS, '2h 14m'],
    [3 * DAY_MS + 4 * HOUR_MS, '3d 4h'],
    [45 * DAY_MS, '45d 0h'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    [-MINUTE_MS, 'Just now'],
    [4 * SECOND_MS, 'Just now'],
    [18 * SECOND_MS, '18 s ago'],
    [MINUTE_MS, '1 min ago'],
    [2 * HOUR_MS, '2 h ago'],
    [DAY_MS, 'Yesterday'],
    [4 * DAY_MS, '5 Jan'],
  ])('formats an age of %d ms as %s', (elapsedMs, expected) => {
    expect(formatRelativeTime(NOW_MS - elapsedMs, NOW_MS)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [59 * SECOND_MS, 'Now'],
    [14 * MINUTE_MS, '14m'],
    [3 * HOUR_MS - 1, '2h'],
    [45 * DAY_MS, '45d'],
  ])('formats an age of %d ms as %s', (elapsedMs, expected) => {
    expect(formatAge(NOW_MS - elapsedMs, NOW_MS)).toBe(expected);
  });
});
