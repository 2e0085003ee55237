import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Material } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { linkedProductCountQuery } from '@/lib/db/catalog';
import { revertRecord } from '@/lib/db/localEdits';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { showSnackbar } from '@/store/snackbar';
import { blockDoubleTap } from '@/store/touchBlocking';
import { DeleteButton } from './DeleteButton';
import { MaterialForm } from './MaterialForm';

interface MaterialSheetProps {
  material?: Material;
  onClose: () => void;
}

/** Creates or edits a material of the library. */
export function MaterialSheet({ material, onClose }: MaterialSheetProps): ReactNode {
  const database = useDatabase();

  function closeAfterChange(): void {
    blockDoubleTap();
    onClose();
  }

  function confirmSave({ id, name }: Material): void {
    showSnackbar(`Saved ${name}`, () => revertRecord(database, 'material', id, material ?? null));
    closeAfterChange();
  }

  return (
    <Sheet title={material ? 'Edit material' : 'New material'} onClose={onClose}>
      <MaterialForm material={material} initialName={material?.name ?? ''} onSaved={confirmSave}>
        {material && (
          <>
            <LinkedProductCount materialId={material.id} />
            <DeleteButton kind="material" record={material} onDeleted={closeAfterChange} />
          </>
        )}
      </MaterialForm>
    </Sheet>
  );
}

function LinkedProductCount({ materialId }: { materialId: string }): ReactNode {
  const productCount = useLiveQuery(linkedProductCountQuery, materialId);
  if (!productCount) return null;
  return (
    <Text variant="caption" color="muted">
      A change here updates the cost of {formatCount(productCount, 'product')}.
    </Text>
  );
}
