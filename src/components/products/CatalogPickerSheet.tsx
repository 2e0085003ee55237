import { useState, type ComponentType, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CatalogQuery } from '@/lib/db/catalog';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';
import { blockDoubleTap } from '@/store/touchBlocking';

export interface CatalogFormProps<Row> {
  initialName: string;
  onSaved: (row: Row) => void;
}

export interface PickerProps<Row> {
  title: string;
  /** Skips the list. An empty list is always skipped. */
  startsWithForm?: boolean;
  onSelect: (row: Row) => void;
  onCreate?: (row: Row) => void;
  onClose: () => void;
}

interface CatalogPickerSheetProps<Row> extends PickerProps<Row> {
  noun: 'product' | 'material';
  query: CatalogQuery<Row>;
  formatCaption: (row: Row) => string;
  CreateForm: ComponentType<CatalogFormProps<Row>>;
}

/** Picks a product or a material, or creates one, and then closes. */
export function CatalogPickerSheet<Row extends { id: string; name: string }>({
  title,
  noun,
  query,
  formatCaption,
  CreateForm,
  startsWithForm = false,
  onSelect,
  onCreate,
  onClose,
}: CatalogPickerSheetProps<Row>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(startsWithForm);
  const matches = usePagedQuery(query, { businessId: useBusiness().id, searchText });
  const hasNoMatches = matches.rows?.length === 0;
  const isFormShown = isCreating || (hasNoMatches && searchText === '');

  function closeWithRow(row: Row, handleRow?: (row: Row) => void): void {
    blockDoubleTap();
    onClose();
    handleRow?.(row);
  }

  return (
    <Sheet
      title={isFormShown ? `New ${noun}` : title}
      isFullHeight={!isFormShown}
      onClose={onClose}
    >
      {isFormShown ? (
        <CreateForm initialName={searchText} onSaved={(row) => closeWithRow(row, onCreate)} />
      ) : (
        <>
          <SheetSection>
            <SearchField
              label={`Search ${noun}s`}
              value={searchText}
              onChangeText={setSearchText}
            />
            {hasNoMatches && <Text color="muted">No {noun} has that name yet.</Text>}
          </SheetSection>
          <PagedList
            {...matches}
            contentContainerStyle={null}
            ItemSeparatorComponent={null}
            renderItem={({ item }) => (
              <OptionRow
                title={item.name}
                caption={formatCaption(item)}
                onPress={() => closeWithRow(item, onSelect)}
              />
            )}
          />
          <SheetSection>
            <Button
              label={`+ New ${noun}`}
              variant="outlined"
              onPress={() => setIsCreating(true)}
            />
          </SheetSection>
        </>
      )}
    </Sheet>
  );
}
