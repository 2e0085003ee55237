import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SelectField } from '@/components/ui/SelectField';
import { formatDate } from '@/domain/calendar';
import { useServices } from '@/lib/hooks/useRuntime';

interface DateFieldProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

export function DateField({ label, date, onChange }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(selectedDate: string): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={formatDate(date, 'dayAndYear')}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={date}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 155 } });
