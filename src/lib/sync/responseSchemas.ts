/** The shapes that a response must have before the app acts on it. */
import * as z from 'zod';
import { fieldSchemas, idSchema, RECORD_KINDS, type RecordKind } from '@/domain/records';
import type {
  ApiErrorDetail,
  PullResponse,
  PushResponse,
  SessionResponse,
  SyncRow,
} from '@/domain/syncProtocol';

// Versions are compared as strings, which needs the same precision in all of them.
const versionTimeSchema = z.iso.datetime({ precision: 3 });
const nonEmptyStringSchema = z.string().min(1);

function createRowSchema(kind: RecordKind): z.ZodObject {
  return z.object({
    kind: z.literal(kind),
    id: idSchema,
    fields: fieldSchemas[kind].nullable(),
    updatedAt: versionTimeSchema,
    deletedAt: versionTimeSchema.nullable(),
  });
}

// TypeScript cannot follow the pairing of `kind` and `fields` through `map`.
const rowSchema = z.discriminatedUnion(
  'kind',
  RECORD_KINDS.map(createRowSchema) as [z.ZodObject],
) as unknown as z.ZodType<SyncRow>;

const errorDetailSchema = z.object({
  code: nonEmptyStringSchema,
  message: z.string(),
}) as z.ZodType<ApiErrorDetail>;

export const errorResponseSchema = z.object({ error: errorDetailSchema });

export const sessionResponseSchema: z.ZodType<SessionResponse> = z.object({
  accessToken: nonEmptyStringSchema,
  refreshToken: nonEmptyStringSchema,
  account: z.object({ id: idSchema, contactEmail: z.string().nullable() }),
});

const resultKeySchema = z.object({ kind: z.enum(RECORD_KINDS), id: z.string() });

export const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      resultKeySchema.extend({ status: z.literal('applied') }),
      resultKeySchema.extend({ status: z.literal('stale'), row: rowSchema }),
      resultKeySchema.extend({ status: z.literal('rejected'), error: errorDetailSchema }),
    ]),
  ),
  cursor: nonEmptyStringSchema.optional(),
});

export const pullResponseSchema: z.ZodType<PullResponse> = z.object({
  rows: z.array(rowSchema),
  cursor: nonEmptyStringSchema,
  hasMore: z.boolean(),
  totalRowCount: z.int().min(0).optional(),
});
