import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetServerTime } from '../../../hooks/time/useServerTime';
import {
  formatDay,
  formatInlineDateTime,
  formatTime,
} from '../../../utils/format/formatDate';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Calendar } from './Calendar';
import { combineDayAndTime } from './calendarDates';
import { TimePicker } from './TimePicker';

interface DateTimePickerProps {
  initialTimeMs: number;
  onConfirm: (timeMs: number) => void;
}

/** Asks for a day and then a time, both in Indian Standard Time. */
export function DateTimePicker({
  initialTimeMs,
  onConfirm,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation('listing');
  const getServerTime = useGetServerTime();
  const [timeMs, setTimeMs] = useState(initialTimeMs);
  const [page, setPage] = useState<'day' | 'time'>('day');

  function selectDay(dayMs: number): void {
    setTimeMs(combineDayAndTime(dayMs, timeMs));
    setPage('time');
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'day', label: formatDay(timeMs, getServerTime()) },
          { value: 'time', label: formatTime(timeMs) },
        ]}
        value={page}
        onChange={setPage}
      />
      <View style={styles.page}>
        {page === 'day' ? (
          <Calendar selectedMs={timeMs} isNearFuture onSelect={selectDay} />
        ) : (
          <TimePicker timeMs={timeMs} onChange={setTimeMs} />
        )}
      </View>
      <Button
        label={t('calendar.confirm', {
          time: formatInlineDateTime(timeMs, getServerTime()),
        })}
        onPress={() => onConfirm(timeMs)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The calendar's height, so that the sheet does not move between the two pages.
  page: { minHeight: 324 },
});
