import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { SaleItem } from '../../services/generatedApi';
import { QueueList } from '../queues/QueueList';
import { useQueueDialog } from '../queues/useQueueDialog';
import { EmptyState } from '../ui/EmptyState';
import { SaleCard } from './SaleCard';
import { SaleDialog } from './SaleDialog';
import type { NextSaleStatus } from './saleTransitions';

export function SaleQueue(): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'sales' });
  const query = api.useSalesInfiniteQuery(undefined, usePollingOptions());
  const { dialog, openDialog } = useQueueDialog<SaleItem, NextSaleStatus>();

  return (
    <>
      <QueueList
        query={query}
        renderItem={({ item }) => (
          <SaleCard sale={item} onAction={openDialog} />
        )}
        emptyState={
          <EmptyState
            icon="handshake-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {dialog && <SaleDialog key={dialog.key} {...dialog.props} />}
    </>
  );
}
