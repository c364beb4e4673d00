import type { ComponentProps, ReactElement } from 'react';

import { api } from '../../services/api';
import type { ListItem } from '../../services/queryResult';
import { PagedList } from '../common/PagedList';
import { QueueSkeleton } from './QueueSkeleton';

type QueueListProps<Item extends ListItem> = Omit<
  ComponentProps<typeof PagedList<Item>>,
  'skeleton' | 'onRefresh'
>;

/** A PagedList that refetches the queue counts when it mounts and on each pull. */
export function QueueList<Item extends ListItem>({
  query,
  ...listProps
}: QueueListProps<Item>): ReactElement {
  const { refetch: refetchCounts } = api.useGetQueueCountsQuery();

  return (
    <PagedList
      query={query}
      skeleton={<QueueSkeleton />}
      onRefresh={() => Promise.all([query.refetch(), refetchCounts()])}
      {...listProps}
    />
  );
}
