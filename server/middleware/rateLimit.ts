import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from '../apiError';
import { getSession } from './authenticate';

/** Requests a minute, counted by each server process. */
export interface RateLimits {
  signInsPerAddress: number;
  refreshesPerAddress: number;
  requestsPerAccount: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  // Many phones can share one address, behind a carrier's NAT or a venue's Wi-Fi.
  signInsPerAddress: 60,
  refreshesPerAddress: 300,
  // Uploading 100,000 entries takes about 200 requests, and restoring them 100.
  requestsPerAccount: 1200,
};

const SHARED_OPTIONS: Partial<Options> = {
  windowMs: 60_000,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (_request, _response, next) => next(new ApiError('rate_limited', 'Too many requests.')),
};

export function createAddressLimiter(limit: number): RequestHandler {
  return rateLimit({ ...SHARED_OPTIONS, limit });
}

/** Creates a limiter keyed by account id. It must follow the authenticator. */
export function createAccountLimiter(limit: number): RequestHandler {
  return rateLimit({
    ...SHARED_OPTIONS,
    limit,
    keyGenerator: (_request, response) => getSession(response).accountId,
  });
}
