import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGetServerTime } from '../../../hooks/time/useServerTime';
import { sizes } from '../../../theme/tokens';
import { formatDate, toIndianTime } from '../../../utils/format/formatDate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { getCalendarWeeks } from './calendarDates';
import { CalendarHeader } from './CalendarHeader';
import { PickerCell } from './PickerCell';

interface CalendarProps {
  /** Any time on the selected day. */
  selectedMs: number | null;
  /** Disables past days and omits the year buttons. */
  isNearFuture?: boolean;
  onSelect: (dayStartMs: number) => void;
}

export function Calendar({
  selectedMs,
  isNearFuture = false,
  onSelect,
}: CalendarProps): ReactElement {
  const getServerTime = useGetServerTime();
  const nowMs = getServerTime();
  const [monthMs, setMonthMs] = useState(selectedMs ?? nowMs);

  function renderDay(dayMs: number | null, index: number): ReactElement {
    if (dayMs === null) {
      return <View key={index} style={styles.column} />;
    }
    const day = toIndianTime(dayMs);
    return (
      <PickerCell
        key={index}
        text={String(day.date())}
        label={formatDate(dayMs)}
        isSelected={selectedMs !== null && day.isSame(selectedMs, 'day')}
        isHighlighted={day.isSame(nowMs, 'day')}
        disabled={isNearFuture && day.isBefore(nowMs, 'day')}
        onPress={() => onSelect(dayMs)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <CalendarHeader
        monthMs={monthMs}
        hasYearButtons={!isNearFuture}
        onChange={setMonthMs}
      />
      <Row aria-hidden>
        {moment.weekdaysMin().map(weekday => (
          <Text
            key={weekday}
            variant="captionStrong"
            tone="muted"
            align="center"
            style={styles.column}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      {getCalendarWeeks(monthMs).map((week, index) => (
        <Row key={index} style={styles.week}>
          {week.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen, seven full touch targets extend into the sheet's padding.
  calendar: {
    width: '100%',
    minWidth: 7 * sizes.touchTarget,
    alignSelf: 'center',
  },
  column: { flex: 1 },
  week: { minHeight: sizes.touchTarget },
});
