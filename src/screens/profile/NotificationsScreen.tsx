import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { MailPreferencesSheet } from '../../components/notifications/MailPreferencesSheet';
import { NotificationList } from '../../components/notifications/NotificationList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <BackHeader
        title={t('title')}
        trailing={
          <IconButton
            icon="cog-outline"
            label={t('mail.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <NotificationList />
      <MailPreferencesSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
