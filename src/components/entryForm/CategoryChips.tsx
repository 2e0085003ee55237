import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, type Option } from '@/components/ui/Chip';
import { OptionList } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { FieldLabel } from '@/components/ui/TextField';
import { findCategory } from '@/domain/categories';
import { fieldSchemas } from '@/domain/records';
import { matchesSearch } from '@/domain/text';
import { parseName } from '@/domain/validation';
import { layout } from '@/theme/layout';
import { ChoiceRow } from './ChoiceRow';

interface CategoryChoiceProps {
  categories: readonly string[];
  category: string;
  onSelect: (category: string) => void;
}

function toOption(category: string): Option<string> {
  return { value: category, label: category };
}

export function CategoryChips({
  isCompact,
  ...choice
}: CategoryChoiceProps & { isCompact: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={layout.tightStack}>
      {!isCompact && <FieldLabel text="Category" />}
      <ChoiceRow
        options={choice.categories.map(toOption)}
        selected={toOption(choice.category)}
        onPress={choice.onSelect}
      >
        <Chip label="More" aria-label="More categories" onPress={() => setIsSheetOpen(true)} />
      </ChoiceRow>
      {isSheetOpen && <CategorySheet {...choice} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function CategorySheet({
  categories,
  category,
  onSelect,
  onClose,
}: CategoryChoiceProps & { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const name = parseName(fieldSchemas.entry.shape.category, text);
  const existingCategory = findCategory(categories, text);

  function selectCategory(selectedCategory: string): void {
    onSelect(selectedCategory);
    onClose();
  }

  function submitText(): void {
    if (name.value !== undefined) selectCategory(existingCategory ?? name.value);
  }

  return (
    <Sheet title="Category" isFullHeight onClose={onClose}>
      <SheetSection>
        <SearchField
          label="Find or add a category"
          value={text}
          error={text.trim() === '' ? undefined : name.error}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        {name.value !== undefined && existingCategory === undefined && (
          <Button label={`Add “${name.value}”`} onPress={submitText} />
        )}
      </SheetSection>
      <OptionList
        options={categories.filter((candidate) => matchesSearch(candidate, text)).map(toOption)}
        value={category}
        onSelect={selectCategory}
      />
    </Sheet>
  );
}
