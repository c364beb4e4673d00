import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../../services/generatedApi';
import type {
  InspectionValues,
  ParsedInspection,
} from '../../../services/listing/inspectionForm';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MediaImage } from '../../media/MediaImage';
import { Column } from '../../ui/Column';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TileCornerIcon } from '../media/TileCornerIcon';

interface PhotoLinkFieldProps {
  control: Control<InspectionValues, unknown, ParsedInspection>;
  index: number;
  part: string;
  photos: MediaItem[];
}

export function PhotoLinkField({
  control,
  index,
  part,
  photos,
}: PhotoLinkFieldProps): ReactElement {
  const { t } = useTranslation('listing');
  const { field } = useController({ control, name: `parts.${index}.mediaId` });

  return (
    <Column gap="sm">
      <Text variant="label">{t('inspection.linkedPhoto')}</Text>
      <Row gap="xs" wrap>
        {photos.map((photo, photoIndex) => (
          <PhotoOption
            key={photo.id}
            photo={photo}
            label={t('inspection.linkedPhotoLabel', {
              part,
              position: photoIndex + 1,
            })}
            isSelected={photo.id === field.value}
            onPress={() =>
              field.onChange(photo.id === field.value ? null : photo.id)
            }
          />
        ))}
      </Row>
    </Column>
  );
}

interface PhotoOptionProps {
  photo: MediaItem;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function PhotoOption({
  photo,
  label,
  isSelected,
  onPress,
}: PhotoOptionProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <MediaImage path={photo.thumbUrl} style={styles.image} />
      {isSelected && <TileCornerIcon icon="check" />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  option: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
  },
  selected: { borderColor: colors.brand },
  image: { width: 68, height: 52, borderRadius: radii.small },
}));
