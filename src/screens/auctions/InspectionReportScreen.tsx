import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryView } from '../../components/common/QueryView';
import { InspectionReport } from '../../components/inspection/InspectionReport';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { formatVehicleName } from '../../utils/format/formatVehicle';

export function InspectionReportScreen({
  route,
}: RootScreenProps<'InspectionReport'>): ReactElement {
  const { t } = useTranslation('inspection');
  const query = api.useGetAuctionQuery({ auctionId: route.params.auctionId });
  const vehicle = query.currentData?.vehicle;

  return (
    <Screen>
      <BackHeader
        title={t('reportTitle')}
        subtitle={vehicle && formatVehicleName(vehicle)}
      />
      <ScrollContent>
        <QueryView query={query} skeleton={<ReportSkeleton />}>
          {auction => <InspectionReport auction={auction} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={400} radius="card" />
      <Skeleton height={300} radius="card" />
    </>
  );
}
