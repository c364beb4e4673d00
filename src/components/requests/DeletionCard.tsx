import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import type { PostponedDeletion } from '../../services/generatedApi';
import { formatDate } from '../../utils/format/formatDate';
import { QueueCard } from '../queues/QueueCard';
import { Badge } from '../ui/Badge';
import { DetailRow } from '../ui/DetailRow';
import {
  ErasureBlockerBanner,
  type BlockerHandlers,
} from './ErasureBlockerBanner';
import { RequestPanel } from './RequestPanel';

interface DeletionCardProps extends BlockerHandlers {
  deletion: PostponedDeletion;
}

export function DeletionCard({
  deletion,
  ...handlers
}: DeletionCardProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'deletions' });
  const { partner, deadlineAt, paymentReference } = deletion;
  const isOverdue = useServerTimeSelector(
    nowMs => nowMs > Date.parse(deadlineAt),
  );

  return (
    <QueueCard
      partner={partner}
      badge={isOverdue && <Badge label={t('overdue')} tone="negative" />}
    >
      <RequestPanel partner={partner}>
        <DetailRow
          label={t('deadline')}
          value={formatDate(deadlineAt)}
          isTotal
        />
        <DetailRow
          label={t('requestedAt')}
          value={formatDate(deletion.requestedAt)}
        />
        {paymentReference !== null && (
          <DetailRow
            label={t('reference')}
            value={paymentReference}
            selectable
          />
        )}
      </RequestPanel>
      {deletion.blockers.map(blocker => (
        <ErasureBlockerBanner
          key={blocker}
          blocker={blocker}
          deletion={deletion}
          {...handlers}
        />
      ))}
    </QueueCard>
  );
}
