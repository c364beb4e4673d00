import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { useOpenLiveAuctions } from '../../hooks/useOpenLiveAuctions';
import { api } from '../../services/api';
import type { NotificationItem } from '../../services/generatedApi';
import { getUniqueItems } from '../../services/queryResult';
import { spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { NotificationCard } from './NotificationCard';
import { NotificationsSkeleton } from './NotificationsSkeleton';
import { UnconfirmedEmailBanner } from './UnconfirmedEmailBanner';
import { UnreadSummary } from './UnreadSummary';

export function NotificationList(): ReactElement {
  const { t } = useTranslation('notifications');
  const openLiveAuctions = useOpenLiveAuctions();
  const pollingOptions = usePollingOptions();
  const query = api.useNotificationsInfiniteQuery(undefined, pollingOptions);
  const countQuery = api.useGetUnreadCountQuery(undefined, pollingOptions);
  const notifications = getUniqueItems(query.currentData?.pages);
  // The offline cache holds the first page but not the count.
  const unreadCount =
    countQuery.data?.count ??
    notifications.filter(({ isRead }) => !isRead).length;

  return (
    <PagedList
      query={query}
      onRefresh={() => Promise.all([query.refetch(), countQuery.refetch()])}
      renderItem={renderCard}
      skeleton={<NotificationsSkeleton />}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openLiveAuctions }}
        />
      }
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
          <UnconfirmedEmailBanner />
          {notifications.length > 0 && (
            <UnreadSummary unreadCount={unreadCount} />
          )}
        </Column>
      }
    />
  );
}

function renderCard({ item }: { item: NotificationItem }): ReactElement {
  return <NotificationCard notification={item} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
});
