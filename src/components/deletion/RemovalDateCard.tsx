import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccessLevel } from '../../store/session/accountSlice';
import { formatDate } from '../../utils/format/formatDate';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface RemovalDateCardProps {
  removalAt: string;
}

export function RemovalDateCard({
  removalAt,
}: RemovalDateCardProps): ReactElement {
  const { t } = useTranslation('deletion');
  const hasWallet = useAppSelector(selectAccessLevel) === 'partner';
  const phase = useServerTimeSelector(nowMs =>
    nowMs < Date.parse(removalAt) ? 'scheduled' : 'postponed',
  );

  return (
    <Card gap="md">
      <Row>
        <Badge label={t('requested')} tone="caution" icon="clock-outline" />
      </Row>
      <View accessible>
        <Text variant="small" tone="muted">
          {t(`${phase}.dateLabel`)}
        </Text>
        <Text variant="title">{formatDate(removalAt)}</Text>
      </View>
      <Text tone="muted">{t(`${phase}.message`)}</Text>
      {hasWallet && (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={t('walletNote.title')}
          message={t('walletNote.message')}
        />
      )}
    </Card>
  );
}
