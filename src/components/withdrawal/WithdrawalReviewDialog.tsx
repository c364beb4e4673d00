import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WithdrawalRequest } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import type { WithdrawalStep } from './useWithdrawalForm';

interface WithdrawalReviewDialogProps {
  request: WithdrawalRequest;
  step: WithdrawalStep;
  isLoading: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function WithdrawalReviewDialog({
  request,
  step,
  ...dialogProps
}: WithdrawalReviewDialogProps): ReactElement {
  const { t } = useTranslation('wallet');
  const amount = formatRupees(request.amount);
  const variant = step === 'unknown' ? 'unknown' : 'review';

  return (
    <ConfirmDialog
      isVisible={step === 'confirming' || step === 'unknown'}
      icon={step === 'unknown' ? 'timer-sand' : 'bank-outline'}
      title={t(`withdrawalDialog.${variant}.title`, { amount })}
      message={t(`withdrawalDialog.${variant}.message`, { amount })}
      confirmLabel={t(`withdrawalDialog.${variant}.confirm`)}
      cancelLabel={t(`withdrawalDialog.${variant}.cancel`)}
      {...dialogProps}
    >
      {step !== 'unknown' && (
        <SummaryPanel>
          <View accessible>
            <Text variant="small" tone="muted">
              {request.accountHolder}
            </Text>
            <Text variant="subheading" isTabular>
              {formatAccountNumber(request.accountNumber)}
            </Text>
            <Text variant="small" tone="muted">
              {t('withdrawalDialog.ifsc', { ifsc: request.ifsc })}
            </Text>
          </View>
        </SummaryPanel>
      )}
    </ConfirmDialog>
  );
}

/** Groups of four digits are easier to compare with a passbook. */
function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/(\d{4})(?=\d)/g, '$1 ');
}
