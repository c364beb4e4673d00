import moment from 'moment';

import { i18n } from '../../locales/i18n';
import { formatDay, type Timestamp } from './formatDate';

const JUST_NOW_SECONDS = 5;

const t = i18n.getFixedT(null, 'format');

/** "Just now", "18 s ago", "1 min ago", "2 h ago" and, after 24 hours, the day. */
export function formatRelativeTime(
  timestamp: Timestamp,
  now: Timestamp,
): string {
  const elapsed = moment.duration(moment(now).diff(timestamp));
  if (elapsed.asSeconds() < JUST_NOW_SECONDS) {
    return t('relative.now');
  }
  if (elapsed.asMinutes() < 1) {
    return t('relative.seconds', { value: elapsed.seconds() });
  }
  if (elapsed.asHours() < 1) {
    return t('relative.minutes', { value: elapsed.minutes() });
  }
  if (elapsed.asDays() < 1) {
    return t('relative.hours', { value: elapsed.hours() });
  }
  return formatDay(timestamp, now);
}

/** "Now", "14m", "2h", "3d" */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
  const elapsed = moment.duration(moment(now).diff(timestamp));
  if (elapsed.asMinutes() < 1) {
    return t('age.now');
  }
  if (elapsed.asHours() < 1) {
    return t('age.minutes', { value: elapsed.minutes() });
  }
  if (elapsed.asDays() < 1) {
    return t('age.hours', { value: elapsed.hours() });
  }
  return t('age.days', { value: Math.floor(elapsed.asDays()) });
}

/** "01:42", "2h 14m", "3d 4h". Rounds up, so "00:00" means that no time remains. */
export function formatCountdown(remainingMs: number): string {
  const remainingSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  const remaining = moment.duration(remainingSeconds, 'seconds');
  if (remaining.asHours() < 1) {
    return moment.utc(remaining.asMilliseconds()).format('mm:ss');
  }
  if (remaining.asDays() < 1) {
    return t('countdown.hours', {
      hours: remaining.hours(),
      minutes: remaining.minutes(),
    });
  }
  return t('countdown.days', {
    days: Math.floor(remaining.asDays()),
    hours: remaining.hours(),
  });
}
