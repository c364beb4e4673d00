import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { BidAmountField } from './BidAmountField';
import { DepositSummary } from './DepositSummary';
import { QuickAmountChips } from './QuickAmountChips';
import type { BidForm } from './useBidForm';

const BID_MODES = ['single', 'proxy'] as const;

interface BidAmountStepProps {
  auction: AuctionDetail;
  form: BidForm;
  onSubmit: () => void;
}

export function BidAmountStep({
  auction,
  form,
  onSubmit,
}: BidAmountStepProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'amount' });

  return (
    <>
      <SegmentedControl
        options={BID_MODES.map(mode => ({
          value: mode,
          label: t(`modes.${mode}`),
        }))}
        value={form.mode}
        onChange={form.setMode}
      />
      {form.mode === 'proxy' && (
        <Text variant="small" tone="muted" align="center">
          {t('proxyExplanation')}
        </Text>
      )}
      {form.mode === 'single' && auction.myBidStatus === 'leading' && (
        <Banner
          tone="positive"
          title={t('alreadyLeading')}
          message={t('alreadyLeadingMessage')}
        />
      )}
      <BidAmountField
        form={form}
        increment={auction.minIncrement}
        onSubmit={onSubmit}
      />
      <QuickAmountChips form={form} />
      <DepositSummary
        auction={auction}
        amount={form.amount ?? form.minimumAmount}
      />
    </>
  );
}
