import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueCounts } from '../../services/generatedApi';
import { ChipSelector } from '../ui/ChipSelector';
import { DeletionQueue } from './DeletionQueue';
import {
  getInitialRequestKind,
  REQUEST_KINDS,
  type RequestKind,
} from './requestKinds';
import { SaleQueue } from './SaleQueue';
import { TransferQueue } from './TransferQueue';
import { WithdrawalQueue } from './WithdrawalQueue';

interface RequestQueuesProps {
  counts?: QueueCounts;
}

export function RequestQueues({ counts }: RequestQueuesProps): ReactElement {
  const { t } = useTranslation('requests');
  const [kind, setKind] = useState(() => getInitialRequestKind(counts));
  const [transferSearchText, setTransferSearchText] = useState('');

  function openQueue(nextKind: RequestKind, paymentReference = ''): void {
    setKind(nextKind);
    setTransferSearchText(paymentReference);
  }

  return (
    <>
      <ChipSelector
        label={t('queueFilter')}
        options={REQUEST_KINDS.map(value => ({
          value,
          label: t(`queues.${value}`),
          count: counts?.[value],
        }))}
        value={kind}
        onChange={openQueue}
      />
      {kind === 'bankTransfers' && (
        <TransferQueue
          searchText={transferSearchText}
          onSearchTextChange={setTransferSearchText}
        />
      )}
      {kind === 'withdrawals' && <WithdrawalQueue />}
      {kind === 'sales' && <SaleQueue />}
      {kind === 'deletions' && <DeletionQueue onOpenQueue={openQueue} />}
    </>
  );
}
