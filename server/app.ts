import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from './apiError';
import type { ServerContext } from './context';
import { createAuthenticator } from './middleware/authenticate';
import { handleError } from './middleware/errorHandler';
import { createAccountLimiter } from './middleware/rateLimit';
import { createRequestLogger } from './middleware/requestLogger';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createHealthRouter } from './routes/health';
import { createSyncRouter } from './routes/sync';

/** Builds the API. `additionalRouter` receives each request before the API's own routes. */
export function createApp(context: ServerContext, additionalRouter?: Router): Express {
  const requireSession = Router().use(
    createAuthenticator(context),
    createAccountLimiter(context.rateLimits.requestsPerAccount),
  );

  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  app.disable('etag');
  app.use(createRequestLogger(context.logger), helmet(), (_request, response, next) => {
    // Responses hold tokens and records, which must stay out of a phone's HTTP cache.
    response.set('Cache-Control', 'no-store');
    next();
  });

  if (additionalRouter) app.use(additionalRouter);
  app.use('/health', createHealthRouter(context));
  app.use('/auth', createAuthRouter(context, requireSession));
  app.use('/account', requireSession, createAccountRouter(context));
  app.use('/sync', requireSession, createSyncRouter(context));

  app.use(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  app.use(handleError);
  return app;
}
