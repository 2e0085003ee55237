import { createContext } from 'react';
import type { Database } from '@/lib/db/database';
import type { Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services/services';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useDatabase(): Database {
  return useRuntime().database;
}

export function useServices(): Services {
  return useRuntime().services;
}
