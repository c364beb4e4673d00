import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionStatus } from '../../services/generatedApi';
import { EmptyState } from '../ui/EmptyState';

interface ListingsEmptyStateProps {
  status: AuctionStatus;
  isSearching: boolean;
  onClearSearch: () => void;
}

export function ListingsEmptyState({
  status,
  isSearching,
  onClearSearch,
}: ListingsEmptyStateProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();

  if (isSearching) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('list.noMatches.title')}
        message={t('list.noMatches.message')}
        action={{ label: t('list.noMatches.action'), onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="motorbike"
      title={t(`list.empty.${status}.title`)}
      message={t(`list.empty.${status}.message`)}
      action={{
        label: t('list.listVehicle'),
        onPress: () => navigation.navigate('ListingForm', { mode: 'new' }),
      }}
    />
  );
}
