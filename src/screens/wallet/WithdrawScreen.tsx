import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryFallback } from '../../components/common/QueryFallback';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { WithdrawalForm } from '../../components/withdrawal/WithdrawalForm';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function WithdrawScreen({
  navigation,
}: RootScreenProps<'Withdraw'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { email, isEmailConfirmed } = useCurrentPartner();

  return (
    <Screen>
      <BackHeader title={t('withdraw.title')} />
      {isEmailConfirmed ? (
        <WithdrawalContent />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="email-check-outline"
            title={t('unconfirmedEmail.title')}
            message={t('unconfirmedEmail.withdrawalMessage', { email })}
            action={{
              label: t('unconfirmedEmail.confirm'),
              onPress: () => navigation.navigate('ConfirmEmail'),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function WithdrawalContent(): ReactElement {
  const walletQuery = api.useGetWalletQuery();
  const accountQuery = api.useGetSavedBankAccountQuery();

  if (walletQuery.data && accountQuery.data) {
    return (
      <WithdrawalForm
        wallet={walletQuery.data}
        savedAccount={accountQuery.data.account}
      />
    );
  }
  return (
    <ScrollContent>
      <QueryFallback
        query={{
          error: walletQuery.error ?? accountQuery.error,
          isFetching: walletQuery.isFetching || accountQuery.isFetching,
          refetch: () =>
            Promise.all([walletQuery.refetch(), accountQuery.refetch()]),
        }}
        skeleton={
          <>
            <Skeleton height={180} radius="card" />
            <Skeleton height={372} radius="card" />
          </>
        }
      />
    </ScrollContent>
  );
}
