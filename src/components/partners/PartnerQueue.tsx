import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedSearch } from '../../hooks/forms/useDebouncedSearch';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type {
  PartnerContact,
  PartnerStatus,
} from '../../services/generatedApi';
import { QueueList } from '../queues/QueueList';
import { QueueSearchField } from '../queues/QueueSearchField';
import { useQueueDialog } from '../queues/useQueueDialog';
import { ChipSelector } from '../ui/ChipSelector';
import { PartnerCard } from './PartnerCard';
import { PartnerDialog, type PartnerDialogAction } from './PartnerDialog';
import { PartnersEmptyState } from './PartnersEmptyState';

const STATUSES: PartnerStatus[] = [
  'pending',
  'verified',
  'rejected',
  'suspended',
];

interface PartnerQueueProps {
  pendingCount?: number;
}

export function PartnerQueue({
  pendingCount,
}: PartnerQueueProps): ReactElement {
  const { t } = useTranslation(['operator', 'profile']);
  const [status, setStatus] = useState<PartnerStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = api.usePartnersInfiniteQuery(
    { status, search },
    usePollingOptions(),
  );
  const { dialog, openDialog } = useQueueDialog<
    PartnerContact,
    PartnerDialogAction
  >();

  return (
    <>
      <ChipSelector
        label={t('queue.statusFilter')}
        options={STATUSES.map(value => ({
          value,
          label: t(`profile:statuses.${value}`),
          count: value === 'pending' ? pendingCount : undefined,
        }))}
        value={status}
        onChange={setStatus}
      />
      <QueueList
        key={status}
        query={query}
        renderItem={({ item }) => (
          // The key stops a recycled row from keeping another partner's mutation state.
          <PartnerCard key={item.id} partner={item} onAction={openDialog} />
        )}
        ListHeaderComponent={
          <QueueSearchField
            label={t('queue.search')}
            placeholder={t('queue.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        emptyState={
          <PartnersEmptyState
            status={status}
            isSearching={search !== undefined}
            onClearSearch={() => setSearchText('')}
          />
        }
      />
      {dialog && <PartnerDialog key={dialog.key} {...dialog.props} />}
    </>
  );
}
