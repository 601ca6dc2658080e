import { errorResponseSchema } from '@primed/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { AppError } from './appError';

const REQUEST_TIMEOUT_MS = 30_000;

/** The schema of a 204 response. */
export const emptyResponseSchema = z.literal('');

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

export interface ApiClient {
  baseUrl: string;
  /** The Authorization header, for requests that do not go through axios. */
  headers: Record<string, string>;
  /** Returns the response body parsed by `schema`. Throws an AppError for every failure. */
  sendRequest<Body>(schema: z.ZodType<Body>, request: AxiosRequestConfig): Promise<Body>;
  /** Converts a response with an error status, and reports an expired session to `onUnauthorized`. */
  handleErrorResponse(status: number, body: unknown): AppError;
}

export function createApiClient({ baseUrl, token, signal, onUnauthorized }: ApiClientOptions): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function handleErrorResponse(status: number, body: unknown): AppError {
    // A proxy or captive portal can answer with any status, so only our own error body ends the session.
    const { data: error } = errorResponseSchema.safeParse(body);
    if (error?.code === 'unauthorized') onUnauthorized?.();
    if (error) return new AppError(error.code, error.message);
    if (status === 429) return new AppError('rate_limited', 'HTTP 429 without an API error body');
    return new AppError(
      status >= 500 ? 'service_unavailable' : 'invalid_response',
      `HTTP ${status} without an API error body`,
    );
  }

  return {
    baseUrl,
    headers,
    handleErrorResponse,
    async sendRequest(schema, request) {
      const response = await httpClient.request(request).catch((cause: unknown) => {
        throw new AppError('network_failed', `No response from ${request.url}`, { cause });
      });
      if (response.status >= 400) throw handleErrorResponse(response.status, response.data);
      const result = schema.safeParse(response.data);
      if (!result.success) {
        throw new AppError('invalid_response', `Response of ${request.url} does not match its schema`, {
          cause: result.error,
        });
      }
      return result.data;
    },
  };
}
