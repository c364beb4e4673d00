import moment, { type Moment } from 'moment';

import { i18n } from '../../locales/i18n';

/** An ISO 8601 string with an offset, or milliseconds since the epoch. */
export type Timestamp = string | number;

// Indian Standard Time has no daylight saving, so a fixed offset is exact.
const IST_OFFSET_MINUTES = 330;

const DAY_NAMES_BY_OFFSET = new Map<number, 'yesterday' | 'today' | 'tomorrow'>(
  [
    [-1, 'yesterday'],
    [0, 'today'],
    [1, 'tomorrow'],
  ],
);

const t = i18n.getFixedT(null, 'format');

export function toIndianTime(timestamp: Timestamp): Moment {
  return moment(timestamp).utcOffset(IST_OFFSET_MINUTES);
}

function getDayOffset(timestamp: Timestamp, now: Timestamp): number {
  const startOfToday = toIndianTime(now).startOf('day');
  return toIndianTime(timestamp).startOf('day').diff(startOfToday, 'days');
}

/** "3:58 pm" */
export function formatTime(timestamp: Timestamp): string {
  return toIndianTime(timestamp).format(t('patterns.time'));
}

/** "9 Jan 2027" */
export function formatDate(timestamp: Timestamp): string {
  return toIndianTime(timestamp).format(t('patterns.date'));
}

/** "January 2027" */
export function formatMonth(timestamp: Timestamp): string {
  return toIndianTime(timestamp).format(t('patterns.month'));
}

/** "Today", "Yesterday", "Tomorrow", "5 Jan" or, in another year, "5 Dec 2026". */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  const dayName = DAY_NAMES_BY_OFFSET.get(getDayOffset(timestamp, now));
  if (dayName) {
    return t(`day.${dayName}`);
  }

  const date = toIndianTime(timestamp);
  return date.year() === toIndianTime(now).year()
    ? date.format(t('patterns.day'))
    : formatDate(timestamp);
}

/** "Today, 3:58 pm" */
export function formatDateTime(timestamp: Timestamp, now: Timestamp): string {
  return t('dateTime', {
    day: formatDay(timestamp, now),
    time: formatTime(timestamp),
  });
}

/** "today, 3:58 pm", for use inside a sentence. */
export function formatInlineDateTime(
  timestamp: Timestamp,
  now: Timestamp,
): string {
  const dayName = DAY_NAMES_BY_OFFSET.get(getDayOffset(timestamp, now));
  const day = dayName ? t(`inlineDay.${dayName}`) : formatDay(timestamp, now);
  return t('dateTime', { day, time: formatTime(timestamp) });
}
