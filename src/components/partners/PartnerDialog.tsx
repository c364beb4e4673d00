import type { ReactElement } from 'react';

import type { PartnerContact } from '../../services/generatedApi';
import type { QueueDialogProps } from '../queues/useQueueDialog';
import { CorrectEmailDialog } from './CorrectEmailDialog';
import { FileDeletionDialog } from './FileDeletionDialog';
import { FileWithdrawalDialog } from './FileWithdrawalDialog';
import { PartnerReasonDialog } from './PartnerReasonDialog';

export type PartnerDialogAction =
  'reject' | 'suspend' | 'correctEmail' | 'fileWithdrawal' | 'fileDeletion';

export function PartnerDialog({
  item: partner,
  action,
  ...controlProps
}: QueueDialogProps<PartnerContact, PartnerDialogAction>): ReactElement {
  switch (action) {
    case 'reject':
    case 'suspend':
      return (
        <PartnerReasonDialog
          action={action}
          partner={partner}
          {...controlProps}
        />
      );
    case 'correctEmail':
      return <CorrectEmailDialog partner={partner} {...controlProps} />;
    case 'fileWithdrawal':
      return <FileWithdrawalDialog partner={partner} {...controlProps} />;
    case 'fileDeletion':
      return <FileDeletionDialog partner={partner} {...controlProps} />;
  }
}
