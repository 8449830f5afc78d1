import type { LoginReply } from '@courier/domain/auth/sign-in';
import { refuse } from '@courier/domain/refusals/refusal';
import { createStore } from 'zustand/vanilla';
import { TaskQueue } from '../database/task-queue';
import type { Tokens, TokenStore } from '../session/token-store';
import {
  getRefusalCode,
  type ApiRequest,
  type HttpClient,
  type RequestResult,
} from './http-client';

const ACCESS_PROBLEMS = ['unauthenticated', 'account_deactivated', 'no_branch'] as const;
export type AccessProblem = (typeof ACCESS_PROBLEMS)[number];

export interface ApiState {
  /** Why the server refuses this user. It pauses sync until the user signs in again. */
  accessProblem: AccessProblem | null;
  /** False when the latest request got no reply from the server. */
  isReachable: boolean;
}

/** Sends one user's requests and refreshes their tokens. */
export class SignedInApi {
  readonly state = createStore<ApiState>(() => ({ accessProblem: null, isReachable: true }));
  private readonly closeController = new AbortController();
  private readonly refreshQueue = new TaskQueue();

  constructor(
    private readonly http: HttpClient,
    private readonly tokenStore: TokenStore,
  ) {}

  get isClosed(): boolean {
    return this.closeController.signal.aborted;
  }

  async request<Body>(request: ApiRequest): Promise<RequestResult<Body>> {
    const signals = [this.closeController.signal, ...(request.signals ?? [])];
    const result = await this.sendWithRefresh<Body>({ ...request, signals });
    if (signals.some((signal) => signal.aborted)) return result;

    const accessProblem = ACCESS_PROBLEMS.find((code) => code === getRefusalCode(result));
    this.state.setState((state) => ({
      isReachable: result.ok || result.failure.kind !== 'unreachable',
      accessProblem: accessProblem ?? (result.ok ? null : state.accessProblem),
    }));
    return result;
  }

  /** Aborts the requests in flight and every later one. */
  async close(): Promise<void> {
    this.closeController.abort();
    // A refresh that is being stored must finish before a sign-out deletes the tokens.
    await this.refreshQueue.run(() => Promise.resolve());
  }

  private async sendWithRefresh<Body>(request: ApiRequest): Promise<RequestResult<Body>> {
    const tokens = await this.tokenStore.read();
    if (!tokens)
      return {
        ok: false,
        failure: { kind: 'refused', refusal: refuse('unauthenticated').refusal },
      };
    const result = await this.http.request<Body>(request, tokens.accessToken);
    if (getRefusalCode(result) !== 'unauthenticated') return result;

    const refreshed = await this.refreshQueue.run(() => this.refreshTokens(tokens));
    return refreshed.ok ? this.http.request<Body>(request, refreshed.body.accessToken) : refreshed;
  }

  private async refreshTokens({ refreshToken }: Tokens): Promise<RequestResult<Tokens>> {
    const currentTokens = await this.tokenStore.read();
    if (currentTokens && currentTokens.refreshToken !== refreshToken)
      return { ok: true, body: currentTokens };

    const result = await this.http.request<LoginReply>({
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
      signals: [this.closeController.signal],
    });
    if (result.ok) await this.tokenStore.write(result.body);
    return result;
  }
}
