import { Router, type RequestHandler } from 'express';
import * as z from 'zod';
import { parseRequestInput } from '../apiError';
import { createSession, deleteSession, refreshSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authenticate';
import { createJsonParser } from '../middleware/jsonBody';
import { createAddressLimiter } from '../middleware/rateLimit';

const MAX_BODY_BYTE_COUNT = 16 * 1024;

const sessionRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1),
  nonce: z.string().min(1),
  authorizationCode: z
    .string()
    .nullish()
    .transform((code) => code ?? undefined),
});
const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

export function createAuthRouter(context: ServerContext, requireSession: RequestHandler): Router {
  const router = Router();
  const parseJson = createJsonParser(MAX_BODY_BYTE_COUNT);
  const limitSignIns = createAddressLimiter(context.rateLimits.signInsPerAddress);
  const limitRefreshes = createAddressLimiter(context.rateLimits.refreshesPerAddress);

  router.post('/session', limitSignIns, parseJson, async (request, response) => {
    const credential = parseRequestInput(sessionRequestSchema, request.body);
    response.json(await createSession(context, credential));
  });

  router.post('/refresh', limitRefreshes, parseJson, async (request, response) => {
    const { refreshToken } = parseRequestInput(refreshRequestSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.delete('/session', requireSession, async (_request, response) => {
    await deleteSession(context.database, getSession(response).sessionId);
    response.status(204).end();
  });

  return router;
}
