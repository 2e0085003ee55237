import type * as z from 'zod';
import {
  errorResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  sessionResponseSchema,
} from './responseSchemas';
import { ApiError, type SyncApi } from './syncApi';

interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  accessToken?: string;
  body?: unknown;
  signal?: AbortSignal;
}

/**
 * Returns the client of the server at `baseUrl`. A captive portal or a proxy can answer instead
 * of the server with any status, so a response counts only if its body has the API's shape.
 */
export function createHttpSyncApi(baseUrl: string): SyncApi {
  async function sendRequest({
    method,
    path,
    accessToken,
    body,
    signal,
  }: HttpRequest): Promise<Response> {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method,
      headers: {
        Accept: 'application/json',
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal,
    });
    if (response.ok) return response;

    const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
    if (data) throw new ApiError(response.status, data.error.code, data.error.message);
    throw new Error(`${method} ${path} returned status ${response.status} without an API error`);
  }

  async function fetchJson<Body>(schema: z.ZodType<Body>, request: HttpRequest): Promise<Body> {
    const response = await sendRequest(request);
    return schema.parse(await response.json());
  }

  async function deleteResource(
    path: string,
    accessToken: string,
    signal?: AbortSignal,
  ): Promise<void> {
    const { status } = await sendRequest({ method: 'DELETE', path, accessToken, signal });
    if (status !== 204) throw new Error(`DELETE ${path} returned status ${status}, expected 204`);
  }

  return {
    createSession: (body, signal) =>
      fetchJson(sessionResponseSchema, { method: 'POST', path: '/auth/session', body, signal }),

    refreshSession: (refreshToken, signal) =>
      fetchJson(sessionResponseSchema, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
        signal,
      }),

    deleteSession: (accessToken, signal) => deleteResource('/auth/session', accessToken, signal),

    deleteAccount: (accessToken, signal) => deleteResource('/account', accessToken, signal),

    async pushRows(accessToken, body, signal) {
      const response = await fetchJson(pushResponseSchema, {
        method: 'POST',
        path: '/sync/push',
        accessToken,
        body,
        signal,
      });
      const unansweredRow = body.rows.find((row, index) => {
        const result = response.results[index];
        return result?.kind !== row.kind || result.id !== row.id;
      });
      if (unansweredRow) {
        throw new Error(
          `The push response has no result for ${unansweredRow.kind} ${unansweredRow.id}`,
        );
      }
      return response;
    },

    async pullRows(accessToken, since, signal) {
      const path = since === null ? '/sync/pull' : `/sync/pull?since=${encodeURIComponent(since)}`;
      const page = await fetchJson(pullResponseSchema, {
        method: 'GET',
        path,
        accessToken,
        signal,
      });
      if (page.hasMore && page.cursor === since) {
        throw new Error(`The pull response has hasMore set but repeats the cursor ${since}`);
      }
      return page;
    },
  };
}
