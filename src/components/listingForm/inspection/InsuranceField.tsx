import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  InspectionValues,
  ParsedInspection,
} from '../../../services/listing/inspectionForm';
import { formatDate, toIndianTime } from '../../../utils/format/formatDate';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { FieldFrame } from '../../ui/FieldFrame';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { Calendar } from '../calendar/Calendar';

const API_DATE_FORMAT = 'YYYY-MM-DD';

interface InsuranceFieldProps {
  control: Control<InspectionValues, unknown, ParsedInspection>;
}

export function InsuranceField({ control }: InsuranceFieldProps): ReactElement {
  const { t } = useTranslation(['listing', 'inspection', 'common']);
  const { field } = useController({ control, name: 'insuranceExpiresOn' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Date.parse reads a date as midnight UTC, which is on the same day in India.
  const expiryMs = field.value === null ? null : Date.parse(field.value);
  const label = t('inspection.insuranceExpiry');
  const valueText =
    expiryMs === null ? t('inspection:notChecked') : formatDate(expiryMs);

  function setExpiry(date: string | null): void {
    field.onChange(date);
    setIsSheetVisible(false);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <PressableScale
        aria-label={t('inspection.optionLabel', {
          group: label,
          option: valueText,
        })}
        onPress={() => setIsSheetVisible(true)}
      >
        <FieldFrame isHighlighted={isSheetVisible} style={styles.frame}>
          <Icon name="calendar-outline" tone="muted" />
          <Text
            variant="bodyLarge"
            tone={expiryMs === null ? 'muted' : 'neutral'}
          >
            {valueText}
          </Text>
        </FieldFrame>
      </PressableScale>
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        closeLabel={t('common:actions.close')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={t('inspection.clearDate')}
            variant="secondary"
            onPress={() => setExpiry(null)}
          />
        }
      >
        <Calendar
          selectedMs={expiryMs}
          onSelect={dayMs =>
            setExpiry(toIndianTime(dayMs).format(API_DATE_FORMAT))
          }
        />
      </BottomSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 10, paddingHorizontal: 14 },
});
