import type { Profile } from '@courier/domain/auth/sign-in';
import type { Branch } from '@courier/domain/branches/branch';
import type { Actor } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import type { ServerClock } from '../http/server-clock';
import type { SignedInApi } from '../http/signed-in-api';
import type { ClientPorts } from '../ports';

/** What the functions that work for one signed-in user share. A change of role or branch replaces it. */
export interface AccountContext {
  ports: ClientPorts;
  profile: Profile;
  actor: Actor;
  branch: Branch;
  /** The user's own database. */
  database: Database;
  api: SignedInApi;
  serverClock: ServerClock;
  getInstallId: () => Promise<string>;
  onProfileChange: (profile: Profile) => void;
}
