import type { ReactElement } from 'react';

import { useCountdown } from '../../hooks/time/useCountdown';
import { formatCountdown } from '../../utils/format/formatDuration';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface CountdownLabelProps {
  label: string;
  targetTime: string;
  isUrgent?: boolean;
}

export function CountdownLabel({
  label,
  targetTime,
  isUrgent = false,
}: CountdownLabelProps): ReactElement {
  const remainingMs = useCountdown(targetTime);

  return (
    <Column accessible role="timer">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text
        variant="headline"
        tone={isUrgent ? 'negative' : 'neutral'}
        isTabular
      >
        {formatCountdown(remainingMs)}
      </Text>
    </Column>
  );
}
