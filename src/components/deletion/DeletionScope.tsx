import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { SectionHeader } from '../ui/SectionHeader';

const ERASED_ITEMS = [
  { name: 'profile', icon: 'account-outline' },
  { name: 'bank', icon: 'bank-outline' },
  { name: 'activity', icon: 'bell-outline' },
] as const;

export function DeletionScope(): ReactElement {
  const { t } = useTranslation('deletion');

  return (
    <>
      <Card gap="lg">
        <SectionHeader title={t('erased.heading')} />
        {ERASED_ITEMS.map(({ name, icon }) => (
          <IconRow
            key={name}
            icon={icon}
            tone="negative"
            title={t(`erased.${name}`)}
            description={t(`erased.${name}Description`)}
          />
        ))}
      </Card>
      <Card gap="lg">
        <SectionHeader title={t('retained.heading')} />
        <IconRow
          icon="archive-outline"
          tone="neutral"
          title={t('retained.records')}
          description={t('retained.recordsDescription')}
        />
      </Card>
    </>
  );
}
