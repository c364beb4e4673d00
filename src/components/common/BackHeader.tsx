import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, type ScreenHeaderProps } from '../ui/ScreenHeader';

/** A ScreenHeader whose button returns to the previous screen. */
export function BackHeader(props: Partial<ScreenHeaderProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      backLabel={t('actions.back')}
      onBack={() => navigation.goBack()}
      {...props}
    />
  );
}
