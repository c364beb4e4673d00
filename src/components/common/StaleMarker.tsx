import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useHasElapsed } from '../../hooks/time/useHasElapsed';
import { useGetServerTime } from '../../hooks/time/useServerTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getDataTime, type QueryResult } from '../../services/queryResult';
import { spacing } from '../../theme/tokens';
import { formatInlineDateTime } from '../../utils/format/formatDate';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAXIMUM_DATA_AGE_MS = 60_000;
/** A faster refresh shows no marker, which would only make the layout jump. */
const SLOW_REFRESH_MS = 1_500;

interface StaleMarkerProps {
  query: QueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/**
 * Shows after a failed refresh and during a slow refresh of old data, unless the offline
 * banner already explains it.
 */
export function StaleMarker({
  query,
  style,
}: StaleMarkerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getServerTime = useGetServerTime();

  if (query.currentData === undefined || isOffline) {
    return null;
  }
  const dataTime = getDataTime(query.currentData);
  if (dataTime === null) {
    return query.error ? (
      <Marker text={t('query.stale')} style={style} />
    ) : null;
  }
  const nowMs = getServerTime();
  const time = formatInlineDateTime(dataTime, nowMs);

  if (query.error) {
    return <Marker text={t('query.staleSince', { time })} style={style} />;
  }
  if (query.isFetching && nowMs - Date.parse(dataTime) > MAXIMUM_DATA_AGE_MS) {
    return (
      <DelayedMarker text={t('query.refreshing', { time })} style={style} />
    );
  }
  return null;
}

interface MarkerProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

function DelayedMarker(props: MarkerProps): ReactElement | null {
  return useHasElapsed(SLOW_REFRESH_MS) ? <Marker {...props} /> : null;
}

function Marker({ text, style }: MarkerProps): ReactElement {
  return (
    <Row role="status" gap="xs" justify="center" style={[styles.marker, style]}>
      <Icon name="cloud-alert-outline" size={14} tone="caution" />
      <Text variant="caption" tone="caution" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { paddingHorizontal: spacing.sm },
  text: { flexShrink: 1 },
});
