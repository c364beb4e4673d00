import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { errorToastShown } from '../../store/ui/toastsSlice';
import { sizes } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface UnreadSummaryProps {
  unreadCount: number;
}

export function UnreadSummary({
  unreadCount,
}: UnreadSummaryProps): ReactElement {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const [markAllRead, { isLoading }] =
    api.useMarkAllNotificationsReadMutation();

  async function handleMarkAllRead(): Promise<void> {
    const { error } = await markAllRead();
    if (error) {
      dispatch(errorToastShown(t('markAllReadFailed'), error));
    }
  }

  return (
    <Row gap="md" style={styles.row}>
      <Column flex={1}>
        <Text variant="subheading">
          {t('unreadCount', { count: unreadCount })}
        </Text>
      </Column>
      {unreadCount > 0 && (
        <TextLink
          label={t('markAllRead')}
          disabled={isLoading}
          onPress={handleMarkAllRead}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
