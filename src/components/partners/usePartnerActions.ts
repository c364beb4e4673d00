import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { getResponseError } from '../../services/apiError';
import type { PartnerProfile } from '../../services/generatedApi';
import { errorToastShown, toastShown } from '../../store/ui/toastsSlice';
import type { ButtonProps } from '../ui/Button';
import type { PartnerDialogAction } from './PartnerDialog';

/** Returns the buttons that partner's status allows. */
export function usePartnerActions(
  partner: PartnerProfile,
  openDialog: (action: PartnerDialogAction) => void,
): ButtonProps[] {
  const { t } = useTranslation('operator');
  const approvalButton = useApprovalButton(partner);

  function buildDialogButton(action: PartnerDialogAction): ButtonProps {
    return {
      label: t(`${action}.action`),
      variant: 'secondary',
      onPress: () => openDialog(action),
    };
  }

  switch (partner.status) {
    case 'pending':
      return [buildDialogButton('reject'), approvalButton];
    case 'verified':
      return [buildDialogButton('suspend')];
    case 'rejected':
      return [];
    case 'suspended':
      return [
        buildDialogButton('fileWithdrawal'),
        ...(partner.removalAt ? [] : [buildDialogButton('fileDeletion')]),
        approvalButton,
      ];
  }
}

/** Verifies a pending partner or reinstates a suspended one, without a dialog. */
function useApprovalButton(partner: PartnerProfile): ButtonProps {
  const { t } = useTranslation('operator');
  const dispatch = useAppDispatch();
  const action = partner.status === 'suspended' ? 'reinstate' : 'verify';
  const mutations = {
    verify: api.useVerifyPartnerMutation(),
    reinstate: api.useReinstatePartnerMutation(),
  };
  const [sendRequest, { isLoading, isSuccess }] = mutations[action];

  async function approvePartner(): Promise<void> {
    try {
      await sendRequest({ partnerId: partner.id }).unwrap();
      dispatch(
        toastShown({
          tone: 'positive',
          title: t(`${action}.success`),
          message: partner.businessName,
        }),
      );
    } catch (error) {
      const isConflict = getResponseError(error)?.code === 'conflict';
      dispatch(
        errorToastShown(
          isConflict ? t('conflict') : t(`${action}.failure`),
          error,
        ),
      );
    }
  }

  return {
    label: t(`${action}.action`),
    icon: 'check',
    isLoading,
    // The card remains until the queue has been refetched.
    disabled: isSuccess,
    onPress: approvePartner,
  };
}
