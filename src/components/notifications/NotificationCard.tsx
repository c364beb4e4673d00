import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import type { NotificationItem } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatRelativeTime } from '../../utils/format/formatDuration';
import { NOTIFICATION_APPEARANCE } from '../common/notificationAppearance';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface NotificationCardProps {
  notification: NotificationItem;
}

export const NotificationCard = memo(function NotificationCardContent({
  notification,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { kind, title, message, isRead } = notification;

  return (
    <PressableScale onPress={() => openNotification(notification)}>
      <Card padding="md">
        <Row gap="md" align="flex-start">
          <IconCircle {...NOTIFICATION_APPEARANCE[kind]} />
          <Column flex={1} gap="xs">
            <Row gap="sm" align="flex-start">
              <Column flex={1}>
                <Text weight={isRead ? 'regular' : 'semiBold'}>{title}</Text>
              </Column>
              {!isRead && (
                <View
                  role="img"
                  aria-label={t('unread')}
                  style={styles.unreadDot}
                />
              )}
            </Row>
            <Text variant="small" tone="muted">
              {message}
            </Text>
            <NotificationTime notification={notification} />
          </Column>
        </Row>
      </Card>
    </PressableScale>
  );
});

function NotificationTime({
  notification: { createdAt, isRead },
}: NotificationCardProps): ReactElement {
  const relativeTime = useServerTimeSelector(nowMs =>
    formatRelativeTime(createdAt, nowMs),
  );

  return (
    <Text
      variant={isRead ? 'caption' : 'captionStrong'}
      tone={isRead ? 'muted' : 'brand'}
    >
      {relativeTime}
    </Text>
  );
}

const useStyles = createThemedStyles(({ radii, tones }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.brand.foreground,
  },
}));
