import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toIndianTime } from '../../../utils/format/formatDate';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PickerCell } from './PickerCell';

const HOURS_PER_PERIOD = 12;
const PERIODS = [
  { name: 'am', firstHour: 0 },
  { name: 'pm', firstHour: HOURS_PER_PERIOD },
] as const;
const HOUR_ROWS = [
  [12, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];
const MINUTE_ROWS = [
  [0, 5, 10, 15, 20, 25],
  [30, 35, 40, 45, 50, 55],
];

interface TimePickerProps {
  timeMs: number;
  onChange: (timeMs: number) => void;
}

export function TimePicker({
  timeMs,
  onChange,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation('listing');
  const time = toIndianTime(timeMs);
  const hourInPeriod = time.hour() % HOURS_PER_PERIOD;
  const periodStart = time.hour() - hourInPeriod;

  function renderCell(
    unit: 'hour' | 'minute',
    value: number,
    text: string,
    label = text,
  ): ReactElement {
    return (
      <PickerCell
        key={text}
        text={text}
        label={label}
        isHighlighted
        isSelected={time.get(unit) === value}
        onPress={() => onChange(time.clone().set(unit, value).valueOf())}
      />
    );
  }

  function renderHour(hour: number): ReactElement {
    const hourOfDay = periodStart + (hour % HOURS_PER_PERIOD);
    return renderCell(
      'hour',
      hourOfDay,
      String(hour),
      t('calendar.hourLabel', { hour }),
    );
  }

  function renderMinute(minute: number): ReactElement {
    const text = String(minute).padStart(2, '0');
    return renderCell(
      'minute',
      minute,
      text,
      t('calendar.minuteLabel', { minute: text }),
    );
  }

  return (
    <Column gap="lg">
      <Row gap="xs">
        {PERIODS.map(({ name, firstHour }) =>
          renderCell('hour', firstHour + hourInPeriod, t(`calendar.${name}`)),
        )}
      </Row>
      <CellGrid
        label={t('calendar.hour')}
        rows={HOUR_ROWS}
        renderValue={renderHour}
      />
      <CellGrid
        label={t('calendar.minute')}
        rows={MINUTE_ROWS}
        renderValue={renderMinute}
      />
    </Column>
  );
}

interface CellGridProps {
  label: string;
  rows: number[][];
  renderValue: (value: number) => ReactElement;
}

function CellGrid({ label, rows, renderValue }: CellGridProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {rows.map((values, index) => (
        <Row key={index} gap="xs">
          {values.map(renderValue)}
        </Row>
      ))}
    </Column>
  );
}
