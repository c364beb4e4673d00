import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { PartnerContact } from '../../services/generatedApi';
import { ReasonDialog } from '../queues/ReasonDialog';
import type { DialogControlProps } from '../queues/useQueueDialog';

interface PartnerReasonDialogProps extends DialogControlProps {
  action: 'reject' | 'suspend';
  partner: PartnerContact;
}

export function PartnerReasonDialog({
  action,
  partner,
  ...controlProps
}: PartnerReasonDialogProps): ReactElement {
  const { t } = useTranslation('operator');
  const [rejectPartner] = api.useRejectPartnerMutation();
  const [suspendPartner] = api.useSuspendPartnerMutation();
  const sendRequest = action === 'reject' ? rejectPartner : suspendPartner;

  return (
    <ReasonDialog
      {...controlProps}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { name: partner.businessName })}
      placeholder={t(`${action}.placeholder`)}
      confirmLabel={t(`${action}.confirm`)}
      successTitle={t(`${action}.success`)}
      sendReason={reasonRequest =>
        sendRequest({ partnerId: partner.id, reasonRequest }).unwrap()
      }
    />
  );
}
