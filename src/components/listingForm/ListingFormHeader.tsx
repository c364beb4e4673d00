import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingDraft } from '../../services/listing/listingDraft';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ListingFormHeaderProps {
  mode: ListingDraft['mode'];
  subtitle?: string;
  trailing?: ReactNode;
}

export function ListingFormHeader({
  mode,
  subtitle,
  trailing,
}: ListingFormHeaderProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={t(`form.titles.${mode}`)}
      subtitle={subtitle}
      backIcon="close"
      backLabel={t('form.close')}
      // ExitGuard would turn goBack into a move to the previous step.
      onBack={() => navigation.dispatch(StackActions.pop())}
      trailing={trailing}
    />
  );
}
