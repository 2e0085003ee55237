import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { toCalendarDate, toLocalDate } from '@/domain/calendar';
import { useAppColorScheme, useColors } from '@/theme/colorScheme';
import type { DatePickerProps } from './services';

/** `DatePickerProps`, with each calendar day as a `Date` in the device's time zone. */
interface NativePickerProps extends Pick<DatePickerProps, 'title' | 'onCancel'> {
  value: Date;
  maximumDate: Date | undefined;
  onPick: (date: Date) => void;
}

function AndroidDatePicker({ value, maximumDate, onPick, onCancel }: NativePickerProps): null {
  // The library's component reopens the dialog on each render, which resets the user's choice.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_, date) => onPick(date),
      onDismiss: onCancel,
      // The library drops an error that has no handler, which would leave the picker mounted.
      onError(error) {
        console.warn(error);
        onCancel();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Waits for Done, because the calendar also reports a change when only its month is turned. */
function IosDatePicker({
  title,
  value,
  maximumDate,
  onPick,
  onCancel,
}: NativePickerProps): ReactNode {
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        accentColor={colors.brand}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <SheetSection>
        <Button label="Done" onPress={() => onPick(date)} />
      </SheetSection>
    </Sheet>
  );
}

const NativePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

export function PlatformDatePicker({
  initialDate,
  maximumDate,
  onSelect,
  ...props
}: DatePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      value={toLocalDate(initialDate)}
      maximumDate={maximumDate === undefined ? undefined : toLocalDate(maximumDate)}
      onPick={(date) => onSelect(toCalendarDate(date))}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
