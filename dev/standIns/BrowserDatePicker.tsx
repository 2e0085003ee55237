import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/lib/services/services';
import { useAppColorScheme, useColors } from '@/theme/colorScheme';
import { FONT_FAMILIES, RADIUS, SPACING } from '@/theme/tokens';

// Android's picker offers the same span. A browser also accepts years such as 0002 while typing.
const SUPPORTED_DATE = /^(19|20)\d\d-/;

export function BrowserDatePicker({
  title,
  initialDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onCancel}>
      <SheetSection>
        <input
          type="date"
          aria-label={title}
          value={date}
          max={maximumDate}
          onChange={(event) => setDate(event.target.value)}
          style={{
            colorScheme,
            padding: SPACING.medium,
            font: `16px ${FONT_FAMILIES.regular}`,
            color: colors.text,
            background: colors.page,
            border: `1px solid ${colors.line}`,
            borderRadius: RADIUS.field,
          }}
        />
        <Button
          label="Done"
          isDisabled={!SUPPORTED_DATE.test(date)}
          onPress={() => onSelect(date)}
        />
      </SheetSection>
    </Sheet>
  );
}
