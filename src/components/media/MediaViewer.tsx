import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaItem, VehicleDetail } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { MediaCaption } from './MediaCaption';
import { MediaPager } from './MediaPager';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoPlayback } from './VideoPlayback';
import { VideoPoster } from './VideoPoster';
import { ZoomablePhoto } from './ZoomablePhoto';

interface MediaViewerProps {
  vehicle: VehicleDetail;
  /** The item that the user tapped. If it is a video, it plays at once. */
  initialMediaId: string;
}

export function MediaViewer({
  vehicle: { media, inspection },
  initialMediaId,
}: MediaViewerProps): ReactElement {
  const { t } = useTranslation('media');
  const insets = useSafeAreaInsets();
  const [activeMediaId, setActiveMediaId] = useState<string | undefined>(
    initialMediaId,
  );
  const [playingMediaId, setPlayingMediaId] = useState<string | null>(
    initialMediaId,
  );
  const [isZoomed, setIsZoomed] = useState(false);
  const activeIndex = Math.max(
    media.findIndex(({ id }) => id === activeMediaId),
    0,
  );
  const activeItem = media[activeIndex];
  const footerStyle = { paddingBottom: insets.bottom + spacing.md };

  function selectIndex(index: number): void {
    setActiveMediaId(media[index]?.id);
    setPlayingMediaId(null);
    setIsZoomed(false);
  }

  function getItemLabel({ kind }: MediaItem, index: number): string {
    return t(`item.${kind}`, { position: index + 1, total: media.length });
  }

  function renderItem(item: MediaItem, index: number): ReactElement {
    if (item.kind === 'photo') {
      return (
        <ZoomablePhoto
          photo={item}
          label={getItemLabel(item, index)}
          isActive={index === activeIndex}
          isZoomed={isZoomed && index === activeIndex}
          onZoomChange={setIsZoomed}
        />
      );
    }
    return item.id === playingMediaId ? (
      <VideoPlayback video={item} label={getItemLabel(item, index)} />
    ) : (
      <VideoPoster video={item} onPlay={() => setPlayingMediaId(item.id)} />
    );
  }

  if (!activeItem) {
    return (
      <EmptyState
        icon="image-off-outline"
        title={t('noPhotos')}
        message={t('noPhotosMessage')}
      />
    );
  }
  return (
    <>
      <MediaPager
        media={media}
        activeIndex={activeIndex}
        onIndexChange={selectIndex}
        scrollEnabled={!isZoomed}
        renderItem={renderItem}
      />
      <Column style={footerStyle}>
        <MediaCaption
          item={activeItem}
          title={getItemLabel(activeItem, activeIndex)}
          inspection={inspection}
        />
        <ThumbnailStrip
          media={media}
          activeIndex={activeIndex}
          onSelect={selectIndex}
        />
      </Column>
    </>
  );
}
