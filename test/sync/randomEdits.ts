import { RECORD_KINDS, type RecordKind, type StoredRecord } from '@/domain/records';
import { deleteBusiness } from '@/lib/db/businesses';
import { deleteRecord, restoreRecord } from '@/lib/db/localEdits';
import { buildBusinessCondition } from '@/lib/db/recordTable';
import {
  createGoal,
  createLink,
  createRecord,
  editRecord,
  readRecord,
} from '../support/deviceRecords';
import type { TestDevice } from '../support/testDevice';
import type { SeededRandom } from './seededRandom';

/** A version of a record that a user's edit or deletion committed on some device. */
export interface Save {
  kind: RecordKind;
  businessId: string;
  record: StoredRecord<RecordKind>;
}

const WEIGHTED_KINDS: RecordKind[] = [...RECORD_KINDS, 'entry', 'entry', 'entry'];

/** Creates, edits, deletes or undeletes a record, as the user of `device` could. */
export async function applyRandomEdit(device: TestDevice, random: SeededRandom): Promise<Save> {
  const value = 1 + random.drawInteger(999_999);
  // Each kind's schema keeps the one or two of these fields that it has.
  const changes = {
    name: `Name ${value}`,
    amountCents: value,
    targetCents: value,
    quantityPerUnit: value,
  };

  async function pickId(kind: RecordKind, condition: string): Promise<string | undefined> {
    const rows = await device.database.read((sql) =>
      sql.selectRows<{ id: string }>(`SELECT id FROM ${kind} WHERE ${condition} ORDER BY id`),
    );
    return random.pickItem(rows)?.id;
  }

  const businessId = await pickId('business', 'deletedAt IS NULL');
  if (businessId === undefined || random.drawBoolean(0.02)) {
    const record = await createRecord(device, 'business', changes);
    return { kind: 'business', businessId: record.id, record };
  }

  const pickChildId = (kind: RecordKind, condition = 'deletedAt IS NULL') =>
    pickId(kind, `${condition} AND ${buildBusinessCondition(kind, `'${businessId}'`)}`);
  const readSave = async (kind: RecordKind, id: string) =>
    ({ kind, businessId, record: await readRecord(device, kind, id) }) as Save;

  const kind = random.pickItem(WEIGHTED_KINDS);
  const action = random.pickItem(['create', 'create', 'edit', 'edit', 'delete', 'delete', 'undo']);
  const id = await pickChildId(kind, action === 'undo' ? 'deletedAt IS NOT NULL' : undefined);

  if (id !== undefined && action !== 'create') {
    if (action === 'edit') await editRecord(device, kind, id, changes);
    else if (action === 'undo') await restoreRecord(device.database, kind, id);
    else if (kind === 'business') await deleteBusiness(device.database, id);
    else await deleteRecord(device.database, kind, id);
    return readSave(kind, id);
  }

  const productId = await pickChildId('product');
  const materialId = await pickChildId('material');
  if (kind === 'goal') {
    return { kind, businessId, record: await createGoal(device, businessId, value) };
  }
  if (kind === 'productMaterial' && productId && materialId) {
    return { kind, businessId, record: await createLink(device, productId, materialId, value) };
  }
  const newKind = kind === 'product' || kind === 'material' ? kind : 'entry';
  const record = await createRecord(device, newKind, { ...changes, businessId, productId });
  return { kind: newKind, businessId, record };
}
