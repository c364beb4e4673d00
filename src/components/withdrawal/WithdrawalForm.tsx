import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { BankAccount, WalletSummary } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { formatPhone } from '../../utils/format/formatPhone';
import { ErrorBanner } from '../common/ErrorBanner';
import { OfflineNote } from '../common/OfflineNote';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { BankAccountFields } from './BankAccountFields';
import { PendingWithdrawalBanner } from './PendingWithdrawalBanner';
import { useWithdrawalForm } from './useWithdrawalForm';
import { WithdrawalAmountCard } from './WithdrawalAmountCard';
import { WithdrawalReviewDialog } from './WithdrawalReviewDialog';

interface WithdrawalFormProps {
  wallet: WalletSummary;
  savedAccount: BankAccount | null;
}

export function WithdrawalForm({
  wallet,
  savedAccount,
}: WithdrawalFormProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { phone } = useCurrentPartner();
  const withdrawal = useWithdrawalForm(wallet.available, savedAccount);
  const { form, step, request } = withdrawal;
  const { accountHolder, accountNumber, ifsc } = form.formState.dirtyFields;
  const isAccountEdited = [accountHolder, accountNumber, ifsc].some(Boolean);

  useEffect(() => {
    if (step === 'finished') {
      navigation.goBack();
    }
  }, [navigation, step]);

  // A request can empty the wallet while its dialog still has to be shown.
  if (wallet.available === 0 && request === null) {
    return <NoBalanceState held={wallet.held} />;
  }
  return (
    <FormProvider {...form}>
      <ScrollContent>
        <PendingWithdrawalBanner transactions={wallet.transactions} />
        <WithdrawalAmountCard available={wallet.available} />
        <Card gap="lg">
          <Column gap="xs">
            <SectionHeader title={t('withdraw.bankAccount')} />
            <Text variant="small" tone="muted">
              {savedAccount
                ? t('withdraw.savedAccount')
                : t('withdraw.firstPaymentNote', { phone: formatPhone(phone) })}
            </Text>
          </Column>
          <BankAccountFields
            onSubmitEditing={
              isOffline ? Keyboard.dismiss : withdrawal.reviewRequest
            }
          />
        </Card>
      </ScrollContent>
      <BottomBar>
        {isOffline ? (
          <OfflineNote action="withdraw" />
        ) : (
          <ErrorBanner error={withdrawal.submitError} />
        )}
        <Button
          label={t('withdraw.review')}
          disabled={isOffline}
          onPress={withdrawal.reviewRequest}
        />
      </BottomBar>
      {request && (
        <WithdrawalReviewDialog
          request={request}
          step={step}
          isLoading={withdrawal.isSubmitting}
          onConfirm={() => withdrawal.sendRequest(request)}
          onCancel={withdrawal.closeDialog}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={isAccountEdited && step === 'editing'}
      />
    </FormProvider>
  );
}

function NoBalanceState({ held }: Pick<WalletSummary, 'held'>): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <EmptyState
        icon="bank-outline"
        title={t('withdraw.emptyTitle')}
        message={
          held > 0
            ? t('withdraw.heldMessage', { amount: formatRupees(held) })
            : t('withdraw.emptyMessage')
        }
        action={{
          label: t('withdraw.viewWallet'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true }),
        }}
      />
    </ScrollContent>
  );
}
