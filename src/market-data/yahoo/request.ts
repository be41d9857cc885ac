import type * as z from 'zod';

import {
  HTTP_TOO_MANY_REQUESTS,
  PriceSourceError,
  type PriceSourceErrorCode,
} from '../price-source';

const BASE_URL = 'https://query1.finance.yahoo.com';
const REQUEST_TIMEOUT_MS = 10_000;
/** Yahoo responds with 429 to some User-Agent values, whatever the request rate. */
const USER_AGENT = 'Mozilla/5.0 (compatible; Lindling/1.0)';

export type YahooRequest<Body> = {
  /** Includes the query string. */
  path: string;
  bodySchema: z.ZodType<Body>;
  /** Applies to JSON responses only: a 404 page from a proxy says nothing about the symbol. */
  errorCodesByStatus?: Record<number, PriceSourceErrorCode>;
};

type TextResponse = { ok: boolean; status: number; text: string };

export async function sendRequest<Body>(
  fetchUrl: typeof fetch,
  { path, bodySchema, errorCodesByStatus = {} }: YahooRequest<Body>,
): Promise<Body> {
  const response = await fetchTextWithTimeout(fetchUrl, path);
  if (!response.ok) {
    const code = getErrorCode(response, errorCodesByStatus);
    throw new PriceSourceError(
      code,
      `GET ${path} returned status ${response.status}`,
      response.status,
    );
  }
  const body = bodySchema.safeParse(parseJson(response.text));
  if (!body.success) {
    throw new PriceSourceError(
      'invalid_response',
      `GET ${path} returned an invalid body: ${body.error.message}`,
    );
  }
  return body.data;
}

async function fetchTextWithTimeout(fetchUrl: typeof fetch, path: string): Promise<TextResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // An abort does not end a stalled body in every fetch implementation, so the timer rejects too.
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new PriceSourceError('timeout', `GET ${path} exceeded ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([timeout, fetchText(fetchUrl, path, controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}

async function fetchText(
  fetchUrl: typeof fetch,
  path: string,
  signal: AbortSignal,
): Promise<TextResponse> {
  try {
    const response = await fetchUrl(BASE_URL + path, {
      headers: { Accept: 'application/json', 'User-Agent': USER_AGENT },
      credentials: 'omit',
      signal,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (error) {
    throw new PriceSourceError('offline', `GET ${path} failed: ${String(error)}`);
  }
}

function getErrorCode(
  { status, text }: TextResponse,
  errorCodesByStatus: Record<number, PriceSourceErrorCode>,
): PriceSourceErrorCode {
  if (status === HTTP_TOO_MANY_REQUESTS) return 'http_error';
  if (parseJson(text) !== undefined) return errorCodesByStatus[status] ?? 'http_error';
  const isHtml = text.trimStart().startsWith('<');
  return isHtml ? 'invalid_response' : 'http_error';
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
