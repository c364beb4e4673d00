import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/common/QueryFallback';
import { StaleMarker } from '../../components/common/StaleMarker';
import { TopUpBanner } from '../../components/topUp/TopUpBanner';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { TransactionList } from '../../components/wallet/TransactionList';
import { useWalletQueries } from '../../components/wallet/useWalletQueries';
import { WalletSkeleton } from '../../components/wallet/WalletSkeleton';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const { walletQuery, transactionsQuery, refetchAll } = useWalletQueries();
  const wallet = walletQuery.currentData;

  return (
    <Screen>
      <TabHeader title={t('tabs.Wallet')} />
      {wallet ? (
        <TransactionList
          // Resets the scroll position, so that the banner of a new top-up is in view.
          key={wallet.latestTopUp?.id}
          query={transactionsQuery}
          depositRule={wallet.depositRule}
          onRefresh={refetchAll}
          header={
            <Column gap="md">
              {!transactionsQuery.error && <StaleMarker query={walletQuery} />}
              {wallet.latestTopUp && <TopUpBanner topUp={wallet.latestTopUp} />}
              <BalanceCard wallet={wallet} />
            </Column>
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={{ ...walletQuery, refetch: refetchAll }}
            skeleton={<WalletSkeleton />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
