import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { api } from '../../services/api';
import { QueryView } from '../common/QueryView';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import {
  MAIL_CATEGORIES,
  MailPreferenceSwitches,
} from './MailPreferenceSwitches';
import { UnconfirmedEmailBanner } from './UnconfirmedEmailBanner';

interface MailPreferencesSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function MailPreferencesSheet({
  isVisible,
  onClose,
}: MailPreferencesSheetProps): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const { email } = useCurrentPartner();
  const query = api.useGetMailPreferencesQuery();

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('mail.title')}
      subtitle={t('mail.recipient', { email })}
      closeLabel={t('common:actions.close')}
      onClose={onClose}
      footer={<Button label={t('mail.done')} onPress={onClose} />}
    >
      <UnconfirmedEmailBanner onNavigate={onClose} />
      <QueryView
        query={query}
        isCompact
        hasStaleMarker={false}
        skeleton={MAIL_CATEGORIES.map(category => (
          <Skeleton key={category} height={44} />
        ))}
      >
        {preferences => (
          <MailPreferenceSwitches savedPreferences={preferences} />
        )}
      </QueryView>
      <Text variant="caption" tone="muted">
        {t('mail.alwaysSent')}
      </Text>
    </BottomSheet>
  );
}
