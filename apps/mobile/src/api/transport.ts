import { errorResponseSchema } from '@homnay/contracts';
import type { z } from 'zod';

import type { Services } from '../native';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface TransportOptions extends Pick<Services, 'apiBaseUrl' | 'fetch'> {
  sessionToken?: string;
  onErrorResponse?: (error: ApiError) => void;
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  json?: object;
  form?: FormData;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export function buildAuthHeaders({ sessionToken }: TransportOptions): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

function parseBody<Body>(schema: z.ZodType<Body>, status: number, body: string): Body {
  try {
    return schema.parse(status === 204 ? undefined : JSON.parse(body));
  } catch {
    // A proxy answered. Its status must not sign the user out or wipe the phone.
    throw new ApiError('upstream_failed', `Received status ${status} with an unexpected body`);
  }
}

/** The timeout covers the response body too, since Android applies none of its own. */
async function fetchText(
  options: TransportOptions,
  { method, path, json, form, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiRequest
): Promise<{ response: Response; body: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await options.fetch(options.apiBaseUrl + path, {
      method,
      headers: {
        ...buildAuthHeaders(options),
        ...(json && { 'Content-Type': 'application/json' }),
      },
      body: json ? JSON.stringify(json) : form,
      signal: controller.signal,
    });
    return { response, body: await response.text() };
  } catch (error) {
    const failureCode = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new ApiError(
      signal?.aborted ? 'cancelled' : failureCode,
      `${method} ${path} failed: ${String(error)}`
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Resolves with the response's JSON, or undefined for 204, as parsed by `schema`. */
export async function sendRequest<Body>(
  options: TransportOptions,
  request: ApiRequest,
  schema: z.ZodType<Body>
): Promise<Body> {
  const { response, body } = await fetchText(options, request);
  if (response.ok) return parseBody(schema, response.status, body);
  const { code, message, defects } = parseBody(errorResponseSchema, response.status, body).error;
  const error = new ApiError(code, message, defects);
  options.onErrorResponse?.(error);
  throw error;
}
