import cors from 'cors';
import { json, Router } from 'express';
import * as z from 'zod';
import { parseRequestInput } from '../../server/apiError';
import { computeSha256Hex } from '../../server/auth/hash';
import type { LocalIdentityProvider } from './localIdentityProvider';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

const idTokenRequestSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email()),
  nonce: z.string().min(1),
});

/** Adds what the browser preview needs: CORS, and a test sign-in by email address. */
export function createDevRouter({ signIdToken }: LocalIdentityProvider): Router {
  const router = Router();
  router.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));

  router.post('/dev/id-token', json(), async (request, response) => {
    const { email, nonce } = parseRequestInput(idTokenRequestSchema, request.body);
    const claims = { sub: computeSha256Hex(email), email, email_verified: true, nonce };
    response.json({ idToken: await signIdToken(claims) });
  });

  return router;
}
