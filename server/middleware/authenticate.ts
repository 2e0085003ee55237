import type { RequestHandler, Response } from 'express';
import { authenticateAccessToken } from '../auth/sessions';
import type { Session } from '../auth/sessionTokens';
import type { ServerContext } from '../context';

/** Creates middleware that requires a valid access token and stores its session. */
export function createAuthenticator(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
    response.locals.session = await authenticateAccessToken(context, accessToken);
    next();
  };
}

/** Returns the session of a request that has passed the authenticator. */
export function getSession(response: Response): Session {
  return response.locals.session;
}
