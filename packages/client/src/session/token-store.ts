import type { LoginReply } from '@courier/domain/auth/sign-in';
import type { SecretStore } from '../ports';

export type Tokens = Pick<LoginReply, 'accessToken' | 'refreshToken'>;

/** Tokens are stored per user, so that work is never sent under another user's name. */
export class TokenStore {
  private readonly key: string;
  private cachedTokens: Tokens | undefined;

  constructor(
    private readonly secrets: SecretStore,
    userId: string,
  ) {
    this.key = `tokens.${userId}`;
  }

  async read(): Promise<Tokens | undefined> {
    if (!this.cachedTokens) {
      const stored = await this.secrets.get(this.key);
      this.cachedTokens ??= stored ? (JSON.parse(stored) as Tokens) : undefined;
    }
    return this.cachedTokens;
  }

  /** Stores before caching: using a refresh token that a restart would lose ends the session. */
  async write({ accessToken, refreshToken }: Tokens): Promise<void> {
    await this.secrets.set(this.key, JSON.stringify({ accessToken, refreshToken }));
    this.cachedTokens = { accessToken, refreshToken };
  }

  async delete(): Promise<void> {
    this.cachedTokens = undefined;
    await this.secrets.delete(this.key);
  }
}
