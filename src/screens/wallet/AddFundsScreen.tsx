import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/common/BackHeader';
import { OfflineNote } from '../../components/common/OfflineNote';
import { TopUpErrorBanner } from '../../components/topUp/TopUpErrorBanner';
import { TopUpPresets } from '../../components/topUp/TopUpPresets';
import { TopUpPreview } from '../../components/topUp/TopUpPreview';
import { useTopUpForm } from '../../components/topUp/useTopUpForm';
import { AmountInput } from '../../components/ui/AmountInput';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { MAXIMUM_TOP_UP, MINIMUM_TOP_UP } from '../../config/topUps';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { formatRupees, groupDigits } from '../../utils/format/formatNumber';

export function AddFundsScreen({
  route,
}: RootScreenProps<'AddFunds'>): ReactElement {
  const { t } = useTranslation('wallet');
  const isOffline = useIsOffline();
  const form = useTopUpForm(route.params);
  const { amount } = form;

  return (
    <Screen>
      <BackHeader title={t('addFunds.title')} />
      <ScrollContent gap="lg">
        <Card gap="lg" style={styles.amountCard}>
          <AmountInput
            variant="plain"
            label={t('addFunds.amount')}
            hint={t('addFunds.limits', {
              minimum: formatRupees(MINIMUM_TOP_UP),
              maximum: formatRupees(MAXIMUM_TOP_UP),
            })}
            value={form.amountText}
            error={form.amountError}
            onChangeText={form.setAmountText}
          />
          <TopUpPresets
            selectedAmount={amount}
            onSelect={preset => form.setAmountText(groupDigits(preset))}
          />
        </Card>
        <TopUpPreview amount={amount} />
      </ScrollContent>
      <BottomBar>
        {isOffline ? (
          <OfflineNote action="addFunds" />
        ) : (
          <TopUpErrorBanner error={form.submitError} />
        )}
        <Button
          label={
            amount === null
              ? t('addFunds.pay')
              : t('addFunds.payAmount', { amount: formatRupees(amount) })
          }
          icon="lock-outline"
          isLoading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submitForm}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  amountCard: { paddingVertical: spacing.xxl },
});
