import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuctionDetail } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import { AuctionRowHeader } from '../auctions/AuctionRowHeader';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { DetailRow } from '../ui/DetailRow';
import { IconCircle } from '../ui/IconCircle';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface SavedListingProps {
  auction: AuctionDetail;
  onListAnother: () => void;
}

export function SavedListing({
  auction,
  onListAnother,
}: SavedListingProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const title = t(auction.status === 'live' ? 'saved.live' : 'saved.scheduled');

  useAnnouncement(title);

  function openMyListings(): void {
    const params = {
      segment: 'listings',
      listingStatus: auction.status,
    } as const;
    navigation.navigate('Tabs', { screen: 'Operator', params }, { pop: true });
  }

  return (
    <>
      <ScrollContent gap="xl" contentContainerStyle={styles.content}>
        <Column gap="sm" align="center">
          <IconCircle icon="check-bold" tone="positive" size="extraLarge" />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text variant="paragraph" tone="muted" align="center">
            {t('saved.lot', { lotNumber: auction.lotNumber })}
          </Text>
        </Column>
        <PressableScale
          onPress={() =>
            navigation.navigate('AuctionDetail', { auctionId: auction.id })
          }
        >
          <Card padding="md" gap="md">
            <AuctionRowHeader vehicle={auction.vehicle} />
            <SummaryPanel>
              <DetailRow
                label={t('terms.basePrice')}
                value={formatRupees(auction.basePrice)}
              />
              <DetailRow
                label={t('saved.opens')}
                value={formatDateTime(auction.startAt, auction.serverTime)}
              />
              <DetailRow
                label={t('saved.closes')}
                value={formatDateTime(auction.endAt, auction.serverTime)}
              />
            </SummaryPanel>
          </Card>
        </PressableScale>
      </ScrollContent>
      <BottomBar>
        <Row gap="sm">
          <Button
            label={t('saved.done')}
            variant="secondary"
            onPress={openMyListings}
          />
          <Column flex={1}>
            <Button
              label={t('saved.listAnother')}
              icon="plus"
              onPress={onListAnother}
            />
          </Column>
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.lg },
});
