import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryView } from '../../components/common/QueryView';
import { LightStatusBar } from '../../components/common/ThemedStatusBar';
import { MediaViewer } from '../../components/media/MediaViewer';
import { Skeleton } from '../../components/ui/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ThemeProvider } from '../../theme/ThemeProvider';

export function MediaViewerScreen({
  route,
}: RootScreenProps<'MediaViewer'>): ReactElement {
  const { auctionId, mediaId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insetStyle = { paddingTop: useSafeAreaInsets().top };
  const query = api.useGetAuctionQuery({ auctionId });

  return (
    <ThemeProvider preference="dark">
      <View style={[styles.screen, insetStyle]}>
        <LightStatusBar />
        <BackHeader
          isOnFill
          backIcon="close"
          backLabel={t('actions.close')}
          title={query.currentData?.vehicle.model}
        />
        <QueryView
          query={query}
          skeleton={<Skeleton height={280} radius="none" />}
          hasStaleMarker={false}
        >
          {({ vehicle }) => (
            <MediaViewer vehicle={vehicle} initialMediaId={mediaId} />
          )}
        </QueryView>
      </View>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
}));
