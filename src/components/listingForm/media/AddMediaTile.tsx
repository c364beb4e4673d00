import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaKind } from '../../../services/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';

const ICONS = {
  photo: { camera: 'camera-outline', library: 'image-multiple-outline' },
  video: { camera: 'video-outline', library: 'play-box-multiple-outline' },
} as const;

interface AddMediaTileProps {
  kind: MediaKind;
  source: 'camera' | 'library';
  onPress: () => void;
}

export function AddMediaTile({
  kind,
  source,
  onPress,
}: AddMediaTileProps): ReactElement {
  const { t } = useTranslation('listing');
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={t(`media.${kind}.${source}Label`)}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={ICONS[kind][source]} size={26} tone="brand" />
      <Text variant="label" tone="brand">
        {t(`media.${source}`)}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: tones.brand.background,
  },
}));
