import { formatDay } from '@pizza/core/county/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useColors } from '../../ui/theme';
import type { DatePickerProps } from '../platform';

// The pickers work in the phone's own zone, so a day goes in and comes out in that zone.
const toDate = (day: string | undefined): Date | undefined =>
  day ? DateTime.fromISO(day).toJSDate() : undefined;
const toDay = (date: Date): string => DateTime.fromJSDate(date).toISODate() ?? '';

export function NativeDatePicker({
  label,
  value,
  earliest,
  latest,
  onChange,
}: DatePickerProps): ReactNode {
  const { tomato } = useColors();
  const [isOpen, setOpen] = useState(false);
  const picker = {
    value: toDate(value) ?? new Date(),
    minimumDate: toDate(earliest),
    maximumDate: toDate(latest),
    onValueChange(_event: unknown, date: Date): void {
      onChange(toDay(date));
    },
  };

  function open(): void {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    // The calendar opens with today marked, and would not report a tap on it.
    if (!value) onChange(toDay(picker.value));
    setOpen(true);
  }

  const shown = value ? formatDay(value) : 'Choose a date';
  return (
    <>
      <Button label={shown} aria-label={`${label}: ${shown}`} icon="down" onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} mode="date" display="inline" accentColor={tomato} />
          <Button variant="primary" label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
