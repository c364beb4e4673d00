import {
  formatDate,
  formatDateTime,
  formatDay,
  formatInlineDateTime,
  formatMonth,
  formatTime,
} from '../../../src/utils/format/formatDate';

const NOW_MS = Date.parse('2027-01-09T16:12:00+05:30');

describe('formatTime', () => {
  it.each([
    ['2027-01-09T10:28:00Z', '3:58 pm'],
    ['2027-01-09T18:30:00Z', '12:00 am'],
    ['2027-01-09T01:00:00-05:00', '11:30 am'],
  ])('formats %s as %s in Indian Standard Time', (timestamp, expected) => {
    expect(formatTime(timestamp)).toBe(expected);
  });
});

describe('formatDate', () => {
  it('uses the date in India', () => {
    expect(formatDate('2026-12-31T18:30:00Z')).toBe('1 Jan 2027');
  });
});

describe('formatMonth', () => {
  it('uses the month in India', () => {
    expect(formatMonth('2026-12-31T18:30:00Z')).toBe('January 2027');
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-08T18:29:59Z', 'Yesterday'],
    ['2027-01-08T18:30:00Z', 'Today'],
    ['2027-01-09T18:29:59Z', 'Today'],
    ['2027-01-09T18:30:00Z', 'Tomorrow'],
    ['2027-01-05T06:00:00Z', '5 Jan'],
    ['2026-12-05T06:00:00Z', '5 Dec 2026'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatDay(timestamp, NOW_MS)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  it.each([
    ['2027-01-09T10:28:00Z', 'Today, 3:58 pm'],
    ['2027-01-12T12:30:00Z', '12 Jan, 6:00 pm'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatDateTime(timestamp, NOW_MS)).toBe(expected);
  });
});

describe('formatInlineDateTime', () => {
  it.each([
    ['2027-01-09T10:28:00Z', 'today, 3:58 pm'],
    ['2027-01-12T12:30:00Z', '12 Jan, 6:00 pm'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatInlineDateTime(timestamp, NOW_MS)).toBe(expected);
  });
});
