import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_NOTE_LENGTH } from '../../../config/textLimits';
import type { Grade, MediaItem } from '../../../services/generatedApi';
import type {
  InspectionValues,
  ParsedInspection,
} from '../../../services/listing/inspectionForm';
import { Divider } from '../../ui/Divider';
import { FormTextField } from '../../ui/FormTextField';
import { TextLink } from '../../ui/TextLink';
import { ChoiceField } from '../ChoiceField';
import { PhotoLinkField } from './PhotoLinkField';

const GRADE_OPTIONS: Grade[] = ['good', 'fair', 'poor'];

interface PartFieldsProps {
  control: Control<InspectionValues, unknown, ParsedInspection>;
  index: number;
  photos: MediaItem[];
}

/** A part's grade and, once it has one, its optional note and photo. */
export function PartFields({
  control,
  index,
  photos,
}: PartFieldsProps): ReactElement {
  const { t } = useTranslation(['listing', 'inspection']);
  const condition = useWatch({ control, name: `parts.${index}` });
  const [isExpanded, setIsExpanded] = useState(
    condition.note !== '' || condition.mediaId !== null,
  );
  const part = t(`inspection:parts.${condition.part}`);

  return (
    <>
      <Divider />
      <ChoiceField
        control={control}
        name={`parts.${index}.grade`}
        label={part}
        isInline
        options={GRADE_OPTIONS.map(value => ({
          value,
          label: t(`inspection:grades.${value}`),
        }))}
        labelAction={
          condition.grade &&
          !isExpanded && (
            <TextLink
              variant="label"
              label={t('inspection.addDetails')}
              aria-label={t('inspection.addDetailsLabel', { part })}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      {condition.grade && isExpanded && (
        <>
          <FormTextField
            control={control}
            name={`parts.${index}.note`}
            label={t('inspection.note', { part })}
            placeholder={t('inspection.notePlaceholder')}
            maxLength={MAXIMUM_NOTE_LENGTH}
          />
          {photos.length > 0 && (
            <PhotoLinkField
              control={control}
              index={index}
              part={part}
              photos={photos}
            />
          )}
        </>
      )}
    </>
  );
}
