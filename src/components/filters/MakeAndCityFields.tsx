import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import { QueryView } from '../common/QueryView';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { MultipleChoiceChips } from './ChoiceChips';
import type { FilterControl } from './filterSchema';

const SKELETON_CHIP_WIDTHS = [112, 72, 60, 68, 84, 64, 96];

export function MakeAndCityFields({
  control,
}: {
  control: FilterControl;
}): ReactElement {
  const { t } = useTranslation('auctions');
  const query = api.useGetFilterOptionsQuery();
  const { field: make } = useController({ control, name: 'make' });
  const { field: city } = useController({ control, name: 'city' });

  return (
    <QueryView
      query={query}
      isCompact
      hasStaleMarker={false}
      skeleton={
        <>
          <ChipGroupSkeleton />
          <ChipGroupSkeleton />
        </>
      }
    >
      {({ makes, cities }) => (
        <>
          <MultipleChoiceChips
            title={t('filters.make')}
            options={makes}
            value={make.value}
            onChange={make.onChange}
          />
          <MultipleChoiceChips
            title={t('filters.city')}
            options={cities}
            value={city.value}
            onChange={city.onChange}
          />
        </>
      )}
    </QueryView>
  );
}

function ChipGroupSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <Skeleton width={48} height={18} />
      <Row gap="sm" wrap>
        {SKELETON_CHIP_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={36} radius="pill" />
        ))}
      </Row>
    </Column>
  );
}
