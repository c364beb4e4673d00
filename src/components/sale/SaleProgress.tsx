import type { ReactElement } from 'react';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { SaleDetail } from '../../services/generatedApi';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Timeline } from '../ui/Timeline';
import { buildSaleSteps, getSaleNote } from './saleSteps';

interface SaleProgressProps {
  sale: SaleDetail;
}

export function SaleProgress({ sale }: SaleProgressProps): ReactElement {
  const getServerTime = useGetServerTime();
  const note = getSaleNote(sale);

  return (
    <>
      {note !== null && (
        <Banner
          tone={sale.status === 'forfeited' ? 'negative' : 'brand'}
          message={note}
        />
      )}
      <Card>
        <Timeline items={buildSaleSteps(sale, getServerTime())} />
      </Card>
    </>
  );
}
