import * as z from 'zod';
import {
  fieldSchemas,
  idSchema,
  instantSchema,
  RECORD_KINDS,
  type RecordKind,
} from '../../src/domain/records';
import type { ApiErrorDetail, SyncRow } from '../../src/domain/syncProtocol';
import { formatValidationError } from '../apiError';

const CANONICAL_INSTANT_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
const MAX_ECHOED_LENGTH = 100;

// With the `u` flag, \p{Surrogate} matches only a surrogate that is not part of a pair.
const UNSTORABLE_TEXT_PATTERN = /[\0\p{Surrogate}]/u;

const yearCheck = z.refine<string>((text) => !text.startsWith('0000'), 'Year 0000 is not valid');

const dateSchema = fieldSchemas.entry.shape.date;
const monthSchema = fieldSchemas.goal.shape.month;
const canonicalIdSchema = idSchema.toLowerCase();
const canonicalInstantSchema = instantSchema
  .check(yearCheck)
  .transform((instant) =>
    instant.length === CANONICAL_INSTANT_LENGTH ? instant : new Date(instant).toISOString(),
  );

/** Extends a field's shared schema with normalization, and rejects what PostgreSQL cannot read. */
function createCanonicalSchema(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema === idSchema) return canonicalIdSchema;
  if (schema === instantSchema) return canonicalInstantSchema;
  if (schema === dateSchema) return dateSchema.check(yearCheck);
  if (schema === monthSchema) return monthSchema.check(yearCheck);
  if (schema instanceof z.ZodString) {
    return schema.refine(
      (text) => !UNSTORABLE_TEXT_PATTERN.test(text),
      'Must not contain NUL or an unpaired surrogate',
    );
  }
  if (schema instanceof z.ZodNullable) return z.nullable(createCanonicalSchema(schema.unwrap()));
  if (schema instanceof z.ZodDefault) {
    return z.prefault(createCanonicalSchema(schema.unwrap()), schema.def.defaultValue);
  }
  return schema;
}

function createRowSchema(kind: RecordKind): z.ZodObject {
  const fieldEntries = Object.entries(fieldSchemas[kind].shape).map(([name, schema]) => [
    name,
    createCanonicalSchema(schema),
  ]);
  return z
    .object({
      kind: z.literal(kind),
      id: canonicalIdSchema,
      fields: z.object(Object.fromEntries(fieldEntries)).nullable(),
      updatedAt: canonicalInstantSchema,
      deletedAt: canonicalInstantSchema.nullable().default(null),
    })
    .refine((row) => row.fields !== null || row.deletedAt !== null, {
      path: ['fields'],
      message: 'May be null only when deletedAt is set',
    });
}

const rowSchemas = RECORD_KINDS.map(createRowSchema) as [z.ZodObject, ...z.ZodObject[]];
const rowSchema = z.compile(z.discriminatedUnion('kind', rowSchemas));

const echoedTextSchema = z.string().max(MAX_ECHOED_LENGTH).nullable().catch(null);
const echoedKeySchema = z
  .object({ kind: echoedTextSchema, id: echoedTextSchema })
  .catch({ kind: null, id: null });

/** The result for an invalid row. `kind` and `id` are as sent, or null when they are unusable. */
export interface RowRejection {
  kind: string | null;
  id: string | null;
  status: 'rejected';
  error: ApiErrorDetail;
}

/**
 * Validates a pushed row and returns its canonical form: lower-case ids, instants with
 * milliseconds, and every field in the schema's order. Equal rows therefore have equal JSON.
 */
export function parseRow(input: unknown): SyncRow | RowRejection {
  const result = rowSchema.safeParse(input);
  if (result.success) return result.data as unknown as SyncRow;
  return {
    ...echoedKeySchema.parse(input),
    status: 'rejected',
    error: { code: 'invalid_row', message: formatValidationError(result.error) },
  };
}

export function isValidRow(row: SyncRow | RowRejection): row is SyncRow {
  return !('error' in row);
}
