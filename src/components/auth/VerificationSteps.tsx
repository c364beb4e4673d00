import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import { formatDateTime } from '../../utils/format/formatDate';
import { Card } from '../ui/Card';
import { Timeline } from '../ui/Timeline';

interface VerificationStepsProps {
  submittedAt: string;
}

export function VerificationSteps({
  submittedAt,
}: VerificationStepsProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verification.steps' });
  const getServerTime = useGetServerTime();

  return (
    <Card>
      <Timeline
        items={[
          {
            icon: 'check',
            tone: 'positive',
            title: t('submitted'),
            description: formatDateTime(submittedAt, getServerTime()),
          },
          {
            icon: 'magnify',
            tone: 'caution',
            title: t('review'),
            description: t('inProgress'),
          },
          {
            icon: 'gavel',
            tone: 'neutral',
            title: t('bid'),
            description: t('afterVerification'),
          },
        ]}
      />
    </Card>
  );
}
