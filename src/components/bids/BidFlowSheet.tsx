import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentPrice } from '../../services/auctionPrice';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { CountdownBadge } from '../auctions/CountdownBadge';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { BidAmountStep } from './BidAmountStep';
import { BidConfirmActions } from './BidConfirmActions';
import { BidConfirmStep } from './BidConfirmStep';
import type { BidMode } from './bidOffer';
import { BidResultActions } from './BidResultActions';
import { BidResultStep } from './BidResultStep';
import { OutbidBanners } from './OutbidBanners';
import { useBidFlow, type BidStep } from './useBidFlow';

interface BidFlowSheetProps {
  auction: AuctionDetail;
  initialMode: BidMode;
  isVisible: boolean;
  onClose: () => void;
}

interface StepView {
  title: string;
  content: ReactNode;
  footer: ReactNode;
  /** False while a request is in flight, so that the partner always sees its result. */
  isDismissible?: boolean;
}

export function BidFlowSheet({
  auction,
  initialMode,
  isVisible,
  onClose,
}: BidFlowSheetProps): ReactElement {
  const { t } = useTranslation(['bidding', 'common']);
  const flow = useBidFlow(auction, initialMode);
  const subtitle = t(
    auction.highestBid === null ? 'subtitle.basePrice' : 'subtitle.highestBid',
    {
      model: auction.vehicle.model,
      amount: formatRupees(getCurrentPrice(auction)),
    },
  );

  function getStepView(step: BidStep): StepView {
    switch (step.name) {
      case 'amount':
        return {
          title: t('titles.amount'),
          content: (
            <BidAmountStep
              auction={auction}
              form={flow.form}
              onSubmit={flow.reviewOffer}
            />
          ),
          footer: (
            <Button label={t('amount.review')} onPress={flow.reviewOffer} />
          ),
        };
      case 'confirm':
        return {
          title: t(`titles.confirm.${step.offer.mode}`),
          isDismissible: !step.isSubmitting,
          content: (
            <BidConfirmStep
              auction={auction}
              offer={step.offer}
              isSubmitting={step.isSubmitting}
              onReviewAmount={flow.reviewAmount}
            />
          ),
          footer: (
            <BidConfirmActions
              amount={step.offer.amount}
              isSubmitting={step.isSubmitting}
              onBack={flow.editOffer}
              onConfirm={() => flow.submitOffer(step.offer)}
            />
          ),
        };
      case 'result':
        return {
          title: t(`titles.${step.result.status}`),
          isDismissible: step.result.status !== 'checking',
          content: <BidResultStep auction={auction} result={step.result} />,
          footer: (
            <BidResultActions
              auction={auction}
              result={step.result}
              flow={flow}
              onClose={onClose}
            />
          ),
        };
    }
  }

  const { content, ...sheetProps } = getStepView(flow.step);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      closeLabel={t('common:actions.close')}
      subtitle={subtitle}
      trailing={<CountdownBadge auction={auction} isCompact />}
      {...sheetProps}
    >
      <OutbidBanners
        auction={auction}
        isResultVisible={flow.step.name === 'result'}
      />
      {content}
    </BottomSheet>
  );
}
