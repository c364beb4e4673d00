import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { PartnerContact } from '../../services/generatedApi';
import {
  PartnerDialog,
  type PartnerDialogAction,
} from '../partners/PartnerDialog';
import { QueueList } from '../queues/QueueList';
import { useQueueDialog } from '../queues/useQueueDialog';
import { EmptyState } from '../ui/EmptyState';
import { DeletionCard } from './DeletionCard';
import type { BlockerHandlers } from './ErasureBlockerBanner';

export function DeletionQueue({
  onOpenQueue,
}: Pick<BlockerHandlers, 'onOpenQueue'>): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'deletions' });
  const query = api.usePostponedDeletionsInfiniteQuery(
    undefined,
    usePollingOptions(),
  );
  const { dialog, openDialog } = useQueueDialog<
    PartnerContact,
    PartnerDialogAction
  >();

  return (
    <>
      <QueueList
        query={query}
        renderItem={({ item }) => (
          <DeletionCard
            deletion={item}
            onOpenQueue={onOpenQueue}
            onPartnerAction={openDialog}
          />
        )}
        emptyState={
          <EmptyState
            icon="delete-clock-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {dialog && <PartnerDialog key={dialog.key} {...dialog.props} />}
    </>
  );
}
