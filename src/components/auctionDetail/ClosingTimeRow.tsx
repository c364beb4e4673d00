import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { AuctionDetail } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatInlineDateTime } from '../../utils/format/formatDate';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface ClosingTimeRowProps {
  auction: AuctionDetail;
}

export function ClosingTimeRow({ auction }: ClosingTimeRowProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'schedule' });
  const getServerTime = useGetServerTime();
  const { status, endAt, originalEndAt, closedAt } = auction;
  const hasEnded = status === 'closed' || status === 'cancelled';
  const isExtended = Date.parse(endAt) > Date.parse(originalEndAt);
  const endTime =
    status === 'cancelled' ? (closedAt ?? getServerTime()) : endAt;

  return (
    <Row gap="md" justify="space-between" wrap>
      <Text variant="small" tone="muted">
        {t(hasEnded ? status : 'closes', {
          time: formatInlineDateTime(endTime, getServerTime()),
        })}
      </Text>
      {isExtended && !hasEnded && (
        <Badge
          tone="caution"
          icon="clock-plus-outline"
          label={t('extended')}
          style={styles.badge}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the row at the height of its text, so that an extension moves nothing.
  badge: { marginVertical: -spacing.xs },
});
