import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MyListings } from '../../components/listings/MyListings';
import { PartnerQueue } from '../../components/partners/PartnerQueue';
import { countRequests } from '../../components/requests/requestKinds';
import { RequestQueues } from '../../components/requests/RequestQueues';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import type { OperatorSegment, TabScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { sizes, spacing } from '../../theme/tokens';

const SEGMENTS: OperatorSegment[] = ['partners', 'listings', 'requests'];

export function OperatorScreen({
  route,
  navigation,
}: TabScreenProps<'Operator'>): ReactElement {
  const { t } = useTranslation('operator');
  const { segment = 'partners', listingStatus = 'live' } = route.params ?? {};
  const { data: counts } = api.useGetQueueCountsQuery();
  const badgeCounts: Partial<Record<OperatorSegment, number>> = {
    partners: counts?.partners,
    requests: counts && countRequests(counts),
  };

  return (
    <Screen>
      <TabHeader
        title={t('title')}
        trailing={
          <Button
            label={t('newListing')}
            icon="plus"
            size="compact"
            onPress={() => navigation.navigate('ListingForm', { mode: 'new' })}
          />
        }
      />
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`segments.${value}`),
            badgeCount: badgeCounts[value],
          }))}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'partners' && (
        <PartnerQueue pendingCount={counts?.partners} />
      )}
      {segment === 'listings' && (
        <MyListings
          status={listingStatus}
          onStatusChange={value =>
            navigation.setParams({ listingStatus: value })
          }
        />
      )}
      {segment === 'requests' && <RequestQueues counts={counts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
});
