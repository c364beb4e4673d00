import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { formatDay, formatTime } from '../../utils/format/formatDate';
import { BottomBar } from '../ui/BottomBar';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CountdownLabel } from './CountdownLabel';

interface UpcomingBarProps {
  startAt: string;
}

export function UpcomingBar({ startAt }: UpcomingBarProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'actions' });
  const day = useServerTimeSelector(nowMs => formatDay(startAt, nowMs));

  return (
    <BottomBar>
      <Row gap="lg">
        <CountdownLabel label={t('opensIn')} targetTime={startAt} />
        <Column accessible flex={1} gap="xs">
          <Text variant="caption" tone="muted" align="right">
            {day}
          </Text>
          <Text variant="subheading" tone="brand" align="right">
            {t('opensAt', { time: formatTime(startAt) })}
          </Text>
        </Column>
      </Row>
    </BottomBar>
  );
}
