import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { AuctionDetail } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import { Column } from '../ui/Column';
import { DetailRow } from '../ui/DetailRow';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { getBidOutcome, type BidOutcome } from './bidOutcome';
import type { AcceptedSubmission } from './useBidSubmission';

const OUTCOME_APPEARANCE: Record<BidOutcome, { icon: IconName; tone: Tone }> = {
  leading: { icon: 'check-bold', tone: 'positive' },
  leadingByProxy: { icon: 'check-bold', tone: 'positive' },
  won: { icon: 'trophy-outline', tone: 'positive' },
  ended: { icon: 'flag-checkered', tone: 'neutral' },
  outbid: { icon: 'arrow-down-bold', tone: 'negative' },
  instantlyOutbid: { icon: 'arrow-down-bold', tone: 'negative' },
  tied: { icon: 'equal', tone: 'negative' },
};

interface AcceptedBidProps {
  auction: AuctionDetail;
  submission: AcceptedSubmission;
}

export function AcceptedBid({
  auction,
  submission,
}: AcceptedBidProps): ReactElement {
  const { t } = useTranslation('bidding');
  const getServerTime = useGetServerTime();
  const outcome = getBidOutcome(submission, auction);
  const title = t(`outcomes.${outcome}.title`);
  const message = t(`outcomes.${outcome}.message`, {
    amount: formatRupees(submission.offer.amount),
    price: formatRupees(auction.highestBid ?? submission.offer.amount),
  });
  useAnnouncement(`${title}\n${message}`);

  return (
    <>
      <Column role="alert" gap="md" align="center">
        <IconCircle size="extraLarge" {...OUTCOME_APPEARANCE[outcome]} />
        <Column gap="xs">
          <Text variant="heading" align="center">
            {title}
          </Text>
          <Text variant="paragraph" tone="muted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {auction.myBidStatus === 'leading' && (
        <SummaryPanel>
          <DetailRow
            label={t('funds.depositHeld')}
            value={formatRupees(auction.myHeldDeposit)}
          />
          <DetailRow
            label={t('result.closes')}
            value={formatDateTime(auction.endAt, getServerTime())}
          />
        </SummaryPanel>
      )}
    </>
  );
}
