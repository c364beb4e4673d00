import { useEffect, useState, type ReactElement } from 'react';

import { MAXIMUM_VIDEO_DURATION_SEC } from '../../config/mediaLimits';
import { formatCountdown } from '../../utils/format/formatDuration';
import { Badge } from '../ui/Badge';

const MAXIMUM_DURATION_MS = MAXIMUM_VIDEO_DURATION_SEC * 1000;

/** Shows the time since it mounted. */
export function RecordingTimer(): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const startedAtMs = Date.now();
    const intervalId = setInterval(() => {
      setElapsedSec(Math.round((Date.now() - startedAtMs) / 1000));
    }, 1000);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedMs = Math.min(elapsedSec * 1000, MAXIMUM_DURATION_MS);
  const label = `${formatCountdown(elapsedMs)} / ${formatCountdown(MAXIMUM_DURATION_MS)}`;

  return <Badge tone="urgent" icon="record" label={label} isTabular />;
}
