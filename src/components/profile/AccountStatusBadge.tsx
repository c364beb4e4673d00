import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  PartnerProfile,
  PartnerStatus,
} from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';

const STATUS_TONES: Record<PartnerStatus, Tone> = {
  pending: 'caution',
  verified: 'positive',
  rejected: 'negative',
  suspended: 'negative',
};

interface AccountStatusBadgeProps {
  partner: PartnerProfile;
}

export function AccountStatusBadge({
  partner: { role, status },
}: AccountStatusBadgeProps): ReactElement {
  const { t } = useTranslation('profile');

  if (role === 'operator') {
    return <Badge label={t('operator')} tone="brand" icon="shield-account" />;
  }

  return (
    <Badge
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'verified' ? 'check-decagram' : undefined}
    />
  );
}
