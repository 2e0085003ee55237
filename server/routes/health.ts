import { Router } from 'express';
import type { ServerContext } from '../context';

export function createHealthRouter({ database }: ServerContext): Router {
  return Router().get('/', async (_request, response) => {
    await database.runQuery('SELECT 1');
    response.json({ status: 'ok' });
  });
}
