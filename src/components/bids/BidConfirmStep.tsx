import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { spellRupees } from '../../utils/format/spellRupees';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import {
  calculateDeposit,
  getMinimumAmount,
  isUnusuallyHigh,
  type BidOffer,
} from './bidOffer';
import { MarketValueBadge } from './MarketValueBadge';

interface BidConfirmStepProps {
  auction: AuctionDetail;
  offer: BidOffer;
  isSubmitting: boolean;
  onReviewAmount: (amount: number) => void;
}

export function BidConfirmStep({
  auction,
  offer: { mode, amount },
  isSubmitting,
  onReviewAmount,
}: BidConfirmStepProps): ReactElement {
  const { t } = useTranslation('bidding');
  const deposit = calculateDeposit(amount, auction.depositRule);
  const minimumAmount = getMinimumAmount(auction, mode);
  // During the request, a new price can be this very bid, reported by the socket.
  const isBelowMinimum = amount < minimumAmount && !isSubmitting;
  useAnnouncement(`${t(`titles.confirm.${mode}`)}: ${spellRupees(amount)}`);

  return (
    <>
      <Column gap="sm" align="center">
        <Column align="center">
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(amount)}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {spellRupees(amount)}
          </Text>
        </Column>
        <MarketValueBadge amount={amount} marketValue={auction.marketValue} />
      </Column>
      {isBelowMinimum && (
        <Banner
          tone="caution"
          icon="trending-up"
          title={t('confirm.priceChanged')}
          message={t('confirm.priceChangedMessage', {
            amount: formatRupees(minimumAmount),
          })}
          actions={[
            {
              label: t('confirm.changeToMinimum', {
                amount: formatRupees(minimumAmount),
              }),
              onPress: () => onReviewAmount(minimumAmount),
            },
          ]}
        />
      )}
      {isUnusuallyHigh(amount, auction) && (
        <Banner
          tone="negative"
          title={t('confirm.unusuallyHigh')}
          message={t('confirm.unusuallyHighMessage', {
            amount: formatRupees(auction.marketValue),
          })}
        />
      )}
      <SummaryPanel>
        <DetailRow
          label={t('funds.depositHeldNow')}
          value={formatRupees(deposit)}
        />
        <DetailRow
          label={t(`funds.leftToPay.${mode}`)}
          value={formatRupees(Math.max(amount - deposit, 0))}
        />
      </SummaryPanel>
      <Text variant="caption" tone="muted" align="center">
        {t(`confirm.terms.${mode}`)}
      </Text>
    </>
  );
}
