import { toIndianTime } from '../../../utils/format/formatDate';

const DAYS_PER_WEEK = 7;
/** The most that a month can span. A fixed count keeps the calendar's height constant. */
const WEEK_COUNT = 6;
const PICKER_STEP_MS = 5 * 60_000;

/**
 * Returns the weeks, from Sunday, of the month that contains monthMs. Each cell is
 * the start of a day in Indian Standard Time, or null outside the month.
 */
export function getCalendarWeeks(monthMs: number): (number | null)[][] {
  const firstDay = toIndianTime(monthMs).startOf('month');

  function getCell(cellIndex: number): number | null {
    const day = firstDay.clone().add(cellIndex - firstDay.day(), 'days');
    return day.month() === firstDay.month() ? day.valueOf() : null;
  }

  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      getCell(weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** Returns the hour and minute of timeMs on the day of dayMs. */
export function combineDayAndTime(dayMs: number, timeMs: number): number {
  const time = toIndianTime(timeMs);
  return toIndianTime(dayMs)
    .startOf('day')
    .set({ hour: time.hour(), minute: time.minute() })
    .valueOf();
}

/** Rounds timeMs up to a minute that the time picker offers. */
export function roundUpToPickerStep(timeMs: number): number {
  return Math.ceil(timeMs / PICKER_STEP_MS) * PICKER_STEP_MS;
}
