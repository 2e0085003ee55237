import { Router } from 'express';
import { deleteAccount } from '../auth/accounts';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authenticate';

export function createAccountRouter(context: ServerContext): Router {
  return Router().delete('/', async (_request, response) => {
    await deleteAccount(context, getSession(response).accountId);
    response.status(204).end();
  });
}
