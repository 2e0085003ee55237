import { useState, type ReactNode } from 'react';
import type { Option } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { CURRENCIES } from '@/domain/currencies';
import { STATE_NAMES } from '@/domain/stateTaxRates';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));

const STATE_OPTIONS: Option<string | null>[] = [
  { value: null, label: 'None' },
  ...[...STATE_NAMES]
    .map(([code, name]) => ({ value: code, label: `${name} (${code})` }))
    .sort((a, b) => (a.label < b.label ? -1 : 1)),
];

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface SearchableFieldProps<Value> extends FieldProps<Value> {
  label: string;
  searchLabel: string;
  options: readonly Option<Value>[];
}

function SearchableField<Value>({
  label,
  searchLabel,
  options,
  value,
  onChange,
}: SearchableFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <>
      <SelectField label={label} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          searchLabel={searchLabel}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CurrencyField(props: FieldProps<string>): ReactNode {
  return (
    <SearchableField
      label="Currency"
      searchLabel="Search currencies"
      options={CURRENCY_OPTIONS}
      {...props}
    />
  );
}

export function StateField(props: FieldProps<string | null>): ReactNode {
  return (
    <SearchableField
      label="US state"
      searchLabel="Search states"
      options={STATE_OPTIONS}
      {...props}
    />
  );
}
