import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getDataTime, type QueryResult } from '../../services/queryResult';
import { formatInlineDateTime } from '../../utils/format/formatDate';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface StaleMarkerProps {
  query: QueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Shows after a failed refresh, unless the offline banner already explains it. */
export function StaleMarker({
  query,
  style,
}: StaleMarkerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getServerTime = useGetServerTime();

  if (!query.error || query.currentData === undefined || isOffline) {
    return null;
  }
  const dataTime = getDataTime(query.currentData);

  return (
    <Row role="status" gap="xs" justify="center" wrap style={style}>
      <Icon name="cloud-alert-outline" size={14} tone="caution" />
      <Text variant="caption" tone="caution">
        {dataTime === null
          ? t('query.stale')
          : t('query.staleSince', {
              time: formatInlineDateTime(dataTime, getServerTime()),
            })}
      </Text>
    </Row>
  );
}
