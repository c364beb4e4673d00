import type { ReactElement } from 'react';

import { advanceClock } from './devServerClient';
import { useServerAction } from './useServerAction';

const CLOCK_STEPS = [
  { label: '+1 min', seconds: 60 },
  { label: '+10 min', seconds: 600 },
  { label: '+1 hour', seconds: 3600 },
  { label: '+1 day', seconds: 86_400 },
];

const timeFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'Asia/Kolkata',
  timeZoneName: 'short',
});

export function ServerClockCard({
  serverTime,
}: {
  serverTime: string;
}): ReactElement {
  const { runAction, isPending, errorMessage } = useServerAction();

  return (
    <section className="card">
      <div className="row">
        <h2>Server clock</h2>
        <p>{timeFormat.format(new Date(serverTime))}</p>
      </div>
      <div className="row clock-steps">
        {CLOCK_STEPS.map(({ label, seconds }) => (
          <button
            key={seconds}
            disabled={isPending}
            onClick={() => runAction(() => advanceClock(seconds))}
          >
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
