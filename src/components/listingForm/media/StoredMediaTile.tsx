import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MediaItem } from '../../../services/generatedApi';
import { radii } from '../../../theme/tokens';
import { formatCountdown } from '../../../utils/format/formatDuration';
import { MediaImage } from '../../media/MediaImage';
import { Badge } from '../../ui/Badge';
import { PressableScale } from '../../ui/PressableScale';
import { MediaActionsSheet } from './MediaActionsSheet';
import { TileCornerIcon } from './TileCornerIcon';

interface StoredMediaTileProps {
  item: MediaItem;
  name: string;
  isCover: boolean;
}

export function StoredMediaTile({
  item,
  name,
  isCover,
}: StoredMediaTileProps): ReactElement {
  const { t } = useTranslation('listing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = isCover ? t('media.coverLabel', { name }) : name;

  return (
    <>
      <PressableScale
        aria-label={label}
        onPress={() => setIsSheetVisible(true)}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage path={item.thumbUrl} style={styles.image} />
        <TileCornerIcon icon="dots-horizontal" />
        {isCover && (
          <Badge tone="overlay" label={t('media.cover')} style={styles.badge} />
        )}
        {item.durationSec !== null && (
          <Badge
            tone="overlay"
            icon="play"
            label={formatCountdown(item.durationSec * 1000)}
            style={styles.badge}
          />
        )}
      </PressableScale>
      <MediaActionsSheet
        isVisible={isSheetVisible}
        item={item}
        title={label}
        canMakeCover={item.kind === 'photo' && !isCover}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: radii.field },
  badge: { position: 'absolute', bottom: 6, left: 6 },
});
