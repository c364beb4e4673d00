import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLiveAuctions } from '../../hooks/useOpenLiveAuctions';
import type { MyBidsSection } from '../../services/generatedApi';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

const SECTION_ICONS: Record<MyBidsSection | 'all', IconName> = {
  all: 'gavel',
  leading: 'arrow-up-bold-outline',
  outbid: 'check-circle-outline',
  won: 'trophy-outline',
  lost: 'flag-checkered',
};

interface MyBidsEmptyStateProps {
  section: MyBidsSection | 'all';
}

export function MyBidsEmptyState({
  section,
}: MyBidsEmptyStateProps): ReactElement {
  const { t } = useTranslation('myBids');
  const openLiveAuctions = useOpenLiveAuctions();

  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`empty.${section}.title`)}
      message={t(`empty.${section}.message`)}
      action={{
        label: t('empty.action'),
        onPress: openLiveAuctions,
      }}
    />
  );
}
