import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { toCalendarDate, toLocalDate } from '@/domain/calendar';
import { useAppColorScheme, useColors } from '@/theme/colorScheme';
import type { DatePickerProps } from './services';

function AndroidDatePicker({
  initialDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  // The library's component reopens the dialog on each render, which resets the user's choice.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(initialDate),
      maximumDate: maximumDate === undefined ? undefined : toLocalDate(maximumDate),
      onValueChange: (_, date) => onSelect(toCalendarDate(date)),
      onDismiss: onCancel,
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
  initialDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  const [date, setDate] = useState(() => toLocalDate(initialDate));
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        maximumDate={maximumDate === undefined ? undefined : toLocalDate(maximumDate)}
        themeVariant={colorScheme}
        accentColor={colors.brand}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <SheetSection>
        <Button label="Done" onPress={() => onSelect(toCalendarDate(date))} />
      </SheetSection>
    </Sheet>
  );
}

export const PlatformDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
