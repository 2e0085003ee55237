import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorMessage } from '@/components/ui/Messages';
import { Text } from '@/components/ui/Text';
import { FIELD_HEIGHT, TextField } from '@/components/ui/TextField';
import { addDays, formatRelativeDate } from '@/domain/calendar';
import { getLatestEntryDate } from '@/domain/entryDraft';
import { useServices } from '@/lib/hooks/useRuntime';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';
import { RADIUS } from '@/theme/tokens';
import type { EntryFormState } from './useEntryForm';

// A longer note overflows its one-line field, so it is shown in full below it.
const VISIBLE_NOTE_LENGTH = 24;

interface DateAndNoteProps {
  date: string | null;
  note: string;
  error: string | undefined;
  isNoteFocused: boolean;
  onNoteFocusChange: (isFocused: boolean) => void;
  updateDraft: EntryFormState['updateDraft'];
}

/** One row for both fields. Tapping the date swaps the row for the date choices. */
export function DateAndNote({
  date,
  note,
  error,
  isNoteFocused,
  onNoteFocusChange,
  updateDraft,
}: DateAndNoteProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [mode, setMode] = useState<'fields' | 'choices' | 'picker'>('fields');
  const shownDate = date ?? today;
  const dateText = formatRelativeDate(shownDate, today);

  function selectDate(selectedDate: string): void {
    updateDraft((draft) => ({ ...draft, date: selectedDate === today ? null : selectedDate }));
    setMode('fields');
  }

  if (mode === 'choices') {
    const options = [today, addDays(today, -1)].map((value) => ({
      value,
      label: formatRelativeDate(value, today),
    }));
    return (
      <ChipGroup options={options} value={shownDate} onChange={selectDate}>
        <Chip label="Pick a date" onPress={() => setMode('picker')} />
      </ChipGroup>
    );
  }
  return (
    <>
      <View style={layout.row}>
        <Chip
          label={dateText}
          aria-label={`Date: ${dateText}`}
          icon="calendar-outline"
          opensMenu
          onPress={() => setMode('choices')}
          style={styles.dateButton}
        />
        <TextField
          label="Note"
          isLabelHidden
          value={note}
          onFocus={() => onNoteFocusChange(true)}
          onBlur={() => onNoteFocusChange(false)}
          onChangeText={(text) => updateDraft((draft) => ({ ...draft, note: text }))}
          style={layout.fill}
        />
      </View>
      <ErrorMessage text={error} />
      {!isNoteFocused && note.length > VISIBLE_NOTE_LENGTH && (
        <Text variant="caption" color="muted" aria-hidden>
          {note}
        </Text>
      )}
      {mode === 'picker' && (
        <DatePicker
          title="Date"
          initialDate={shownDate}
          maximumDate={getLatestEntryDate(today)}
          onSelect={selectDate}
          onCancel={() => setMode('fields')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateButton: { minHeight: FIELD_HEIGHT, maxWidth: '60%', borderRadius: RADIUS.field },
});
