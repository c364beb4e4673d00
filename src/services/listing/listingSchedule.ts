import { i18n } from '../../locales/i18n';

const MINUTE_MS = 60_000;
const PAST_START_TOLERANCE_MS = 5 * MINUTE_MS;
const MINIMUM_DURATION_MS = 15 * MINUTE_MS;

/** A relative start counts from the time of saving, and a relative end from the start. */
export type TimeChoice =
  { type: 'relative'; minutes: number } | { type: 'exact'; timeMs: number };

export interface ScheduleChoices {
  startAt: TimeChoice;
  endAt: TimeChoice;
}

interface Schedule {
  startMs: number;
  endMs: number;
}

interface ScheduleError {
  field: keyof ScheduleChoices;
  message: string;
}

export function resolveSchedule(
  { startAt, endAt }: ScheduleChoices,
  nowMs: number,
): Schedule {
  const startMs = resolveTime(startAt, nowMs);
  return { startMs, endMs: resolveTime(endAt, startMs) };
}

export function findScheduleError(
  choices: ScheduleChoices,
  nowMs: number,
): ScheduleError | null {
  const { startMs, endMs } = resolveSchedule(choices, nowMs);
  if (startMs < nowMs - PAST_START_TOLERANCE_MS) {
    return { field: 'startAt', message: i18n.t('listing:errors.startPassed') };
  }
  if (endMs - Math.max(startMs, nowMs) <= MINIMUM_DURATION_MS) {
    return { field: 'endAt', message: i18n.t('listing:errors.tooShort') };
  }
  return null;
}

function resolveTime(choice: TimeChoice, originMs: number): number {
  return choice.type === 'exact'
    ? choice.timeMs
    : originMs + choice.minutes * MINUTE_MS;
}
