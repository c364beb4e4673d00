import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')} />
    </Screen>
  );
}
