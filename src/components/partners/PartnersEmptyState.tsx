import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerStatus } from '../../services/generatedApi';
import { EmptyState } from '../ui/EmptyState';

interface PartnersEmptyStateProps {
  status: PartnerStatus;
  isSearching: boolean;
  onClearSearch: () => void;
}

export function PartnersEmptyState({
  status,
  isSearching,
  onClearSearch,
}: PartnersEmptyStateProps): ReactElement {
  const { t } = useTranslation('operator', { keyPrefix: 'queue' });

  if (isSearching) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ label: t('noMatches.action'), onPress: onClearSearch }}
      />
    );
  }

  return (
    <EmptyState
      icon="account-group-outline"
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}
