import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuctionDetail } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { AcceptedBid } from './AcceptedBid';
import { RejectedBid } from './RejectedBid';
import type { SubmissionResult } from './useBidSubmission';

interface BidResultStepProps {
  auction: AuctionDetail;
  result: SubmissionResult;
}

export function BidResultStep({
  auction,
  result,
}: BidResultStepProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'result' });
  const amount = formatRupees(result.offer.amount);

  switch (result.status) {
    case 'accepted':
      return <AcceptedBid auction={auction} submission={result} />;
    case 'rejected':
      return <RejectedBid auction={auction} error={result.error} />;
    case 'checking':
      return <CheckingBid message={t('checking', { amount })} />;
    case 'unknown':
      return (
        <Banner
          tone="caution"
          icon="cloud-question-outline"
          title={t('unknown')}
          message={t('unknownMessage', { amount })}
        />
      );
  }
}

function CheckingBid({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('bidding');
  useAnnouncement(message);

  return (
    <Column gap="lg" align="center" style={styles.checking}>
      <Spinner label={t('titles.checking')} size="large" />
      <Text variant="paragraph" tone="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  checking: { paddingVertical: spacing.xxl },
});
