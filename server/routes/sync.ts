import { Router } from 'express';
import * as z from 'zod';
import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_ROW_COUNT } from '../../src/domain/syncProtocol';
import { ApiError, parseRequestInput } from '../apiError';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authenticate';
import { createJsonParser } from '../middleware/jsonBody';
import { cursorSchema } from '../sync/cursor';
import { pullPageAsJson } from '../sync/pull';
import { pushRows } from '../sync/push';

// An empty or null `since` means the same as an absent one.
const sinceSchema = z
  .preprocess(
    (since) => (since === '' || since === null ? undefined : since),
    cursorSchema.optional(),
  )
  .optional();
const pullQuerySchema = z.object({ since: sinceSchema });
const pushRequestSchema = z.object({
  // Rows are validated one by one later, so that an invalid row does not fail the request.
  rows: z.custom<unknown[]>(Array.isArray, 'Must be an array'),
  since: sinceSchema,
});

export function createSyncRouter({ database }: ServerContext): Router {
  const router = Router();

  router.post('/push', createJsonParser(MAX_PUSH_BYTE_COUNT), async (request, response) => {
    const { rows, since } = parseRequestInput(pushRequestSchema, request.body);
    if (rows.length > MAX_PUSH_ROW_COUNT) {
      throw new ApiError('payload_too_large', `A push takes at most ${MAX_PUSH_ROW_COUNT} rows.`);
    }
    response.json(await pushRows(database, getSession(response).accountId, rows, since));
  });

  router.get('/pull', async (request, response) => {
    const { since } = parseRequestInput(pullQuerySchema, request.query);
    response
      .type('json')
      .send(await pullPageAsJson(database, getSession(response).accountId, since));
  });

  return router;
}
