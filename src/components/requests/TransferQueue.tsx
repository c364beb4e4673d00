import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedSearch } from '../../hooks/forms/useDebouncedSearch';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { BankTransferItem } from '../../services/generatedApi';
import { QueueList } from '../queues/QueueList';
import { QueueSearchField } from '../queues/QueueSearchField';
import { useQueueDialog } from '../queues/useQueueDialog';
import { EmptyState } from '../ui/EmptyState';
import { TransferCard } from './TransferCard';
import { TransferDialog, type TransferAction } from './TransferDialog';

interface TransferQueueProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

/** Lists the reported transfers. A search also finds unreported and finished top-ups. */
export function TransferQueue({
  searchText,
  onSearchTextChange,
}: TransferQueueProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'transfers' });
  const search = useDebouncedSearch(searchText);
  const query = api.useBankTransfersInfiniteQuery(
    { search },
    usePollingOptions(),
  );
  const { dialog, openDialog } = useQueueDialog<
    BankTransferItem,
    TransferAction
  >();

  const emptyState = search ? (
    <EmptyState
      icon="magnify-close"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{
        label: t('noMatches.action'),
        onPress: () => onSearchTextChange(''),
      }}
    />
  ) : (
    <EmptyState
      icon="bank-transfer-in"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <>
      <QueueList
        query={query}
        renderItem={({ item }) => (
          <TransferCard transfer={item} onAction={openDialog} />
        )}
        ListHeaderComponent={
          <QueueSearchField
            label={t('search')}
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        }
        emptyState={emptyState}
      />
      {dialog && <TransferDialog key={dialog.key} {...dialog.props} />}
    </>
  );
}
