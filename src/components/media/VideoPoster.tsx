import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PressableScale } from '../ui/PressableScale';
import { MediaThumbnail } from './MediaThumbnail';
import { PlayIndicator } from './PlayIndicator';

interface VideoPosterProps {
  video: MediaItem;
  onPlay: () => void;
}

export function VideoPoster({ video, onPlay }: VideoPosterProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={t('playVideo')}
      onPress={onPlay}
      style={styles.button}
    >
      <MediaThumbnail item={video} resizeMode="contain" style={styles.poster} />
      <PlayIndicator />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1 },
  poster: { backgroundColor: colors.mediaBackground },
}));
