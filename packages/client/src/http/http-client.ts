import { refusalSchema, type Refusal } from '@courier/domain/refusals/refusal';
import type { RefusalCode } from '@courier/domain/refusals/refusal-codes';
import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import type { ClientPorts, FetchInit } from '../ports';
import type { ServerClock } from './server-clock';

const DEFAULT_TIMEOUT_MS = 30_000;
/** The timeout grows with the body, for an upload speed of 16 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 2;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  /** Bytes are sent as they are, anything else as JSON. */
  body?: unknown;
  /** With `bytes`, a successful reply is a Uint8Array. */
  responseType?: 'json' | 'bytes';
  timeoutMs?: number;
  /** Aborting any of these ends the request as `unreachable`. */
  signals?: AbortSignal[];
}

/** `unreachable` includes timeouts and replies that are not the server's own. */
export type RequestFailure =
  { kind: 'unreachable' } | { kind: 'server_error' } | { kind: 'refused'; refusal: Refusal };

export type RequestResult<Body> = { ok: true; body: Body } | { ok: false; failure: RequestFailure };

export function getRefusalCode(result: RequestResult<unknown>): RefusalCode | undefined {
  return !result.ok && result.failure.kind === 'refused' ? result.failure.refusal.code : undefined;
}

function encodeBody(body: unknown): Pick<FetchInit, 'body' | 'headers'> {
  if (body === undefined) return { headers: {} };
  return body instanceof Uint8Array
    ? {
        body: body as Uint8Array<ArrayBuffer>,
        headers: { 'content-type': 'application/octet-stream' },
      }
    : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

export class HttpClient {
  constructor(
    private readonly ports: ClientPorts,
    private readonly serverClock: ServerClock,
  ) {}

  async request<Body>(request: ApiRequest, accessToken?: string): Promise<RequestResult<Body>> {
    const { method, timeoutMs = DEFAULT_TIMEOUT_MS, signals = [] } = request;
    const { body, headers } = encodeBody(request.body);
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (signals.some((signal) => signal.aborted))
      return { ok: false, failure: { kind: 'unreachable' } };

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const cancelTimeout = this.ports.clock.setTimer(
      abort,
      timeoutMs + Math.ceil((body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS),
    );
    for (const signal of signals) signal.addEventListener('abort', abort);
    try {
      return await this.send<Body>(request, { method, headers, body, signal: controller.signal });
    } catch {
      return { ok: false, failure: { kind: 'unreachable' } };
    } finally {
      cancelTimeout();
      for (const signal of signals) signal.removeEventListener('abort', abort);
    }
  }

  private async send<Body>(
    { path, responseType }: ApiRequest,
    init: FetchInit,
  ): Promise<RequestResult<Body>> {
    const response = await this.ports.fetch(this.ports.apiUrl + path, init);
    const serverTimeMs = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTimeMs) return { ok: false, failure: { kind: 'unreachable' } };
    this.serverClock.observeServerTime(serverTimeMs);

    if (response.status < 300) {
      const body =
        responseType === 'bytes'
          ? new Uint8Array(await response.arrayBuffer())
          : await response.json();
      return { ok: true, body: body as Body };
    }
    const { data: refusal } = refusalSchema.safeParse(await response.json());
    const isRefusal = refusal !== undefined && response.status < 500 && response.status !== 408;
    return {
      ok: false,
      failure: isRefusal ? { kind: 'refused', refusal } : { kind: 'server_error' },
    };
  }
}
