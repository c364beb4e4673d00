import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetServerTime,
  useServerTimeSelector,
} from '../../../hooks/time/useServerTime';
import {
  resolveSchedule,
  type ScheduleChoices,
  type TimeChoice,
} from '../../../services/listing/listingSchedule';
import type { Terms, TermsValues } from '../../../services/listing/termsForm';
import { formatDateTime } from '../../../utils/format/formatDate';
import { Badge } from '../../ui/Badge';
import { BottomSheet } from '../../ui/BottomSheet';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Column } from '../../ui/Column';
import { FieldMessage } from '../../ui/FieldMessage';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { roundUpToPickerStep } from '../calendar/calendarDates';
import { DateTimePicker } from '../calendar/DateTimePicker';

const PRESETS = {
  startAt: [
    { key: 'now', minutes: 0 },
    { key: 'in1Minute', minutes: 1 },
    { key: 'in15Minutes', minutes: 15 },
    { key: 'in1Hour', minutes: 60 },
  ],
  endAt: [
    { key: 'after30Minutes', minutes: 30 },
    { key: 'after2Hours', minutes: 2 * 60 },
    { key: 'after1Day', minutes: 24 * 60 },
    { key: 'after3Days', minutes: 3 * 24 * 60 },
  ],
} as const;

interface ScheduleFieldProps {
  form: UseFormReturn<TermsValues, unknown, Terms>;
  name: keyof ScheduleChoices;
}

export function ScheduleField({
  form: { control, clearErrors },
  name,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const getServerTime = useGetServerTime();
  const { field, fieldState } = useController({ control, name });
  const [startAt, endAt] = useWatch({ control, name: ['startAt', 'endAt'] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const timeText = useServerTimeSelector(nowMs =>
    formatDateTime(getTimeMs(nowMs), nowMs),
  );
  const label = t(`terms.${name}.label`);

  function getTimeMs(nowMs: number): number {
    const { startMs, endMs } = resolveSchedule({ startAt, endAt }, nowMs);
    return name === 'startAt' ? startMs : endMs;
  }

  function getInitialPickerTimeMs(): number {
    const nowMs = getServerTime();
    return roundUpToPickerStep(Math.max(getTimeMs(nowMs), nowMs));
  }

  function chooseTime(choice: TimeChoice): void {
    // Changing either time can correct the error of the other.
    clearErrors(['startAt', 'endAt']);
    field.onChange(choice);
    setIsSheetVisible(false);
  }

  return (
    <Column gap="md">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="bodyStrong">{label}</Text>
        <Text
          variant="bodyStrong"
          tone={fieldState.error ? 'negative' : 'brand'}
        >
          {timeText}
        </Text>
      </Row>
      <ChipGroup label={label}>
        {PRESETS[name].map(({ key, minutes }) => (
          <Chip
            key={key}
            label={t(`terms.presets.${key}`)}
            isSelected={
              field.value.type === 'relative' && field.value.minutes === minutes
            }
            onPress={() => chooseTime({ type: 'relative', minutes })}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('terms.exact')}
          aria-label={t(`terms.${name}.exactLabel`)}
          isSelected={field.value.type === 'exact'}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipGroup>
      <FieldMessage error={fieldState.error?.message} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        trailing={<Badge label={t('calendar.timeZone')} />}
        closeLabel={t('common:actions.close')}
        onClose={() => setIsSheetVisible(false)}
      >
        <DateTimePicker
          initialTimeMs={getInitialPickerTimeMs()}
          onConfirm={timeMs => chooseTime({ type: 'exact', timeMs })}
        />
      </BottomSheet>
    </Column>
  );
}
