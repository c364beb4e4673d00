import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { WithdrawalItem } from '../../services/generatedApi';
import { QueueList } from '../queues/QueueList';
import { useQueueDialog } from '../queues/useQueueDialog';
import { EmptyState } from '../ui/EmptyState';
import { WithdrawalCard } from './WithdrawalCard';
import { WithdrawalDialog, type WithdrawalAction } from './WithdrawalDialog';

export function WithdrawalQueue(): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'withdrawals' });
  const query = api.useWithdrawalsInfiniteQuery(undefined, usePollingOptions());
  const { dialog, openDialog } = useQueueDialog<
    WithdrawalItem,
    WithdrawalAction
  >();

  return (
    <>
      <QueueList
        query={query}
        renderItem={({ item }) => (
          <WithdrawalCard withdrawal={item} onAction={openDialog} />
        )}
        emptyState={
          <EmptyState
            icon="bank-transfer-out"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {dialog && <WithdrawalDialog key={dialog.key} {...dialog.props} />}
    </>
  );
}
