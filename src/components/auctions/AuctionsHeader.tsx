import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { sizes, spacing } from '../../theme/tokens';
import { ActiveFilterChips } from '../filters/ActiveFilterChips';
import { getActiveFilters } from '../filters/activeFilters';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabHeader } from '../ui/TabHeader';
import type { AuctionSearch } from './useAuctionSearch';

interface AuctionsHeaderProps {
  search: AuctionSearch;
  onOpenFilters: () => void;
}

export function AuctionsHeader({
  search,
  onOpenFilters,
}: AuctionsHeaderProps): ReactElement {
  const { t } = useTranslation('auctions');
  const { businessName, role } = useCurrentPartner();
  const activeCount = getActiveFilters(search.filters).length;

  return (
    <>
      <TabHeader
        title={t('title')}
        overline={businessName}
        trailing={role === 'partner' && <PartnerShortcuts />}
      />
      <Column gap="md" style={styles.controls}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          clearLabel={t('search.clear')}
          value={search.text}
          onChangeText={search.setText}
          maxLength={MAXIMUM_NAME_LENGTH}
          filterButton={{
            label: t('filters.open', { count: activeCount }),
            activeCount,
            onPress: onOpenFilters,
          }}
        />
        <SegmentedControl
          options={[
            { value: 'live', label: t('segments.live'), hasDot: true },
            { value: 'scheduled', label: t('segments.scheduled') },
          ]}
          value={search.segment}
          onChange={search.setSegment}
        />
        <ActiveFilterChips
          filters={search.filters}
          onChange={search.setFilters}
        />
      </Column>
    </>
  );
}

function PartnerShortcuts(): ReactElement {
  const { t } = useTranslation('auctions');
  const navigation = useNavigation();

  return (
    <Row gap="sm">
      <IconButton
        icon="heart-outline"
        label={t('watchlist.title')}
        onPress={() => navigation.navigate('Watchlist')}
      />
      <NotificationsButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
