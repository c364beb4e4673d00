import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StatusBar,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import type { AuctionDetail } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  CAROUSEL_ASPECT_RATIO,
  CAROUSEL_OVERLAP,
  MediaCarousel,
} from '../media/MediaCarousel';
import { Column } from '../ui/Column';
import { AuctionDetailHeader, HEADER_HEIGHT } from './AuctionDetailHeader';

interface AuctionDetailLayoutProps {
  auction: AuctionDetail;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** Scrolls children below the carousel, and fills the header once they reach it. */
export function AuctionDetailLayout({
  auction,
  onRefresh,
  children,
}: AuctionDetailLayoutProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const bodyTop = width / CAROUSEL_ASPECT_RATIO - CAROUSEL_OVERLAP;
  const opaqueHeaderOffset = bodyTop - insets.top - HEADER_HEIGHT;
  const isPhotoUnderStatusBar =
    isFocused && !isHeaderOpaque && auction.vehicle.media.length > 0;

  function openViewer(mediaId: string): void {
    navigation.navigate('MediaViewer', { auctionId: auction.id, mediaId });
  }

  return (
    <>
      {/* Vehicles are photographed in daylight, whatever the theme. */}
      {isPhotoUnderStatusBar && <StatusBar barStyle="dark-content" />}
      <AuctionDetailHeader auction={auction} isOpaque={isHeaderOpaque} />
      <ScrollView
        testID="auction-detail-scroll"
        refreshControl={
          <RefreshControl progressViewOffset={insets.top} {...refreshProps} />
        }
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueHeaderOffset)
        }
      >
        <MediaCarousel media={auction.vehicle.media} onOpen={openViewer} />
        <AuctionDetailBody>{children}</AuctionDetailBody>
      </ScrollView>
    </>
  );
}

export function AuctionDetailBody({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="md" style={styles.body}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  body: {
    marginTop: -CAROUSEL_OVERLAP,
    padding: sizes.gutter,
    borderTopLeftRadius: CAROUSEL_OVERLAP,
    borderTopRightRadius: CAROUSEL_OVERLAP,
    backgroundColor: colors.page,
  },
}));
