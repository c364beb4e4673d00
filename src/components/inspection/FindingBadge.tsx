import type { ReactElement } from 'react';

import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import type { Finding, Severity } from './inspectionFindings';

const SEVERITY_APPEARANCE: Record<Severity, { icon: IconName; tone: Tone }> = {
  poor: { icon: 'alert-circle-outline', tone: 'negative' },
  fair: { icon: 'alert-outline', tone: 'caution' },
  unchecked: { icon: 'help-circle-outline', tone: 'neutral' },
  good: { icon: 'check', tone: 'positive' },
};

interface FindingBadgeProps {
  finding: Finding;
}

export function FindingBadge({ finding }: FindingBadgeProps): ReactElement {
  return (
    <Badge label={finding.result} {...SEVERITY_APPEARANCE[finding.severity]} />
  );
}
