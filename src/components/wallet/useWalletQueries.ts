import { useEffect } from 'react';

import { LIST_POLLING_INTERVAL_MS } from '../../config/network';
import { TOP_UP_POLLING_INTERVAL_MS } from '../../config/topUps';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { useQueryFreshness } from '../../hooks/queries/useQueryFreshness';
import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { api } from '../../services/api';
import type {
  TransactionItem,
  WalletSummary,
} from '../../services/generatedApi';
import {
  getUniqueItems,
  type PagedQueryResult,
  type QueryResult,
} from '../../services/queryResult';

/** A top-up that is still pending after this period returns to the list interval. */
const FAST_POLLING_PERIOD_MS = 10 * 60_000;

interface WalletQueries {
  walletQuery: QueryResult<WalletSummary>;
  transactionsQuery: PagedQueryResult<TransactionItem>;
  refetchAll: () => Promise<unknown>;
}

export function useWalletQueries(): WalletQueries {
  const topUp = api.endpoints.getWallet.useQueryState().data?.latestTopUp;
  const isResultExpected = useServerTimeSelector(
    nowMs =>
      topUp?.status === 'pending' &&
      nowMs - Date.parse(topUp.updatedAt) < FAST_POLLING_PERIOD_MS,
  );
  const walletQuery = api.useGetWalletQuery(
    undefined,
    usePollingOptions(
      isResultExpected ? TOP_UP_POLLING_INTERVAL_MS : LIST_POLLING_INTERVAL_MS,
    ),
  );
  const transactionsQuery = api.useTransactionsInfiniteQuery(
    undefined,
    usePollingOptions(),
  );
  useQueryFreshness(walletQuery);

  // The list polls less often than the balance, so it can lag behind the banner.
  const { currentData, refetch: refetchTransactions } = transactionsQuery;
  const isListOutdated = getUniqueItems(currentData?.pages).some(
    ({ refId, status }) => refId === topUp?.id && status !== topUp.status,
  );
  useEffect(() => {
    if (isListOutdated) {
      void refetchTransactions();
    }
  }, [isListOutdated, refetchTransactions]);

  return {
    walletQuery,
    transactionsQuery,
    refetchAll: () =>
      Promise.all([walletQuery.refetch(), refetchTransactions()]),
  };
}
