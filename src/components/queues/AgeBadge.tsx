import type { ReactElement } from 'react';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { formatAge } from '../../utils/format/formatDuration';
import { Badge } from '../ui/Badge';

interface AgeBadgeProps {
  queuedAt: string;
}

export function AgeBadge({ queuedAt }: AgeBadgeProps): ReactElement {
  const age = useServerTimeSelector(nowMs => formatAge(queuedAt, nowMs));

  return <Badge label={age} tone="caution" icon="clock-outline" />;
}
