import type { Client } from '@courier/client/client';
import type { LiveQuery } from '@courier/client/database/database';

export interface SessionControls {
  /** Replaces the current session and waits for the first sync. Rejects when the sign-in fails. */
  signIn: (email: string, password: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Resolves when the phone has finished a sync cycle. */
  sync: () => Promise<void>;
  /** Reads the signed-in user's database. Resolves to undefined while nobody is signed in. */
  readQuery: <Result>(query: Pick<LiveQuery<Result>, 'run'>) => Promise<Result | undefined>;
  /** Null while nobody is signed in, and until the client has loaded. */
  getEmail: () => string | null;
}

export function createSessionControls(loadClient: () => Promise<Client>): SessionControls {
  let loadedClient: Client | undefined;
  void loadClient().then((client) => (loadedClient = client));

  return {
    async signIn(email, password) {
      const client = await loadClient();
      const result = await client.signIn({ email, password });
      if (!result.ok)
        throw new Error(
          `Sign-in as ${email} failed: ${result.failure.kind === 'refused' ? result.failure.refusal.message : result.failure.kind}`,
        );
      await client.account?.sync();
    },
    signOut: async () => (await loadClient()).signOut(),
    sync: async () => (await loadClient()).account?.sync(),
    readQuery: async (query) => (await loadClient()).account?.database.read(query),
    getEmail() {
      const session = loadedClient?.session.getState();
      const profile =
        session?.status === 'no_branch' ? session.profile : loadedClient?.account?.profile;
      return profile?.authSubject ?? null;
    },
  };
}
