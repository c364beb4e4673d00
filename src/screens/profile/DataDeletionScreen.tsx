import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { CancelDeletionButton } from '../../components/deletion/CancelDeletionButton';
import { DeletionScope } from '../../components/deletion/DeletionScope';
import { RemovalDateCard } from '../../components/deletion/RemovalDateCard';
import { RequestDeletionButton } from '../../components/deletion/RequestDeletionButton';
import { Banner } from '../../components/ui/Banner';
import { BottomBar } from '../../components/ui/BottomBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation('deletion');
  const { removalAt } = useCurrentPartner();

  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScrollContent key={removalAt}>
        {removalAt === null ? (
          <Banner
            tone="brand"
            icon="calendar-clock-outline"
            message={t('intro')}
          />
        ) : (
          <RemovalDateCard removalAt={removalAt} />
        )}
        <DeletionScope />
      </ScrollContent>
      <BottomBar>
        {removalAt === null ? (
          <RequestDeletionButton />
        ) : (
          <CancelDeletionButton />
        )}
      </BottomBar>
    </Screen>
  );
}
