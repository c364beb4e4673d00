import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryView } from '../../components/common/QueryView';
import { SaleProgress } from '../../components/sale/SaleProgress';
import { SaleSkeleton } from '../../components/sale/SaleSkeleton';
import { SaleSummaryCard } from '../../components/sale/SaleSummaryCard';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import { useCallPhone } from '../../hooks/useCallPhone';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function SaleScreen({ route }: RootScreenProps<'Sale'>): ReactElement {
  const { t } = useTranslation('sale');
  const callPhone = useCallPhone();
  const saleQuery = api.useGetSaleQuery(
    { auctionId: route.params.auctionId },
    usePollingOptions(),
  );
  const refreshProps = usePullToRefresh(saleQuery.refetch);
  const supportPhone = saleQuery.currentData?.supportPhone;

  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={saleQuery} skeleton={<SaleSkeleton />}>
          {sale => (
            <>
              <SaleSummaryCard sale={sale} />
              <SaleProgress sale={sale} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {supportPhone !== undefined && (
        <BottomBar>
          <Button
            label={t('call')}
            icon="phone-outline"
            onPress={() => callPhone(supportPhone)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
