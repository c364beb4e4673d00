import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { DataTimeContext } from '../../hooks/queries/useQueryFreshness';
import { useGetServerTime } from '../../hooks/time/useServerTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { sizes, spacing } from '../../theme/tokens';
import { formatInlineDateTime } from '../../utils/format/formatDate';
import { Banner } from '../ui/Banner';

/** Draws the offline banner over every screen and adds its height to their top inset. */
export function OfflineBannerHost({
  children,
}: PropsWithChildren): ReactElement {
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const [dataTime, setDataTime] = useState<string | null>(null);

  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: insets.top + bannerHeight } : insets),
    [bannerHeight, insets, isOffline],
  );
  const positionStyle = { top: insets.top };

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>
        <DataTimeContext value={setDataTime}>{children}</DataTimeContext>
      </SafeAreaInsetsContext>
      {isOffline && (
        <View
          style={[styles.banner, positionStyle]}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <OfflineBanner dataTime={dataTime} />
        </View>
      )}
    </>
  );
}

function OfflineBanner({
  dataTime,
}: {
  dataTime: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const getServerTime = useGetServerTime();
  const message =
    dataTime === null
      ? t('offline.message')
      : t('offline.savedData', {
          time: formatInlineDateTime(dataTime, getServerTime()),
        });

  return (
    <Banner
      isInline
      tone="caution"
      icon="wifi-off"
      title={t('offline.title')}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
