import type { LoginReply, LoginRequest, Profile } from '@courier/domain/auth/sign-in';
import { createStore } from 'zustand/vanilla';
import { ACCOUNT_MIGRATIONS } from './database/account-schema';
import { openDatabase } from './database/open-database';
import { TaskQueue } from './database/task-queue';
import type { RequestResult } from './http/http-client';
import { SignedInApi } from './http/signed-in-api';
import type { ClientPorts } from './ports';
import { startAccount, type Account } from './session/account';
import { openDevice, type Device } from './session/device';
import {
  CURRENT_PROFILE,
  saveWaitingWork,
  WAITING_WORK,
  type SessionState,
} from './session/session-state';
import { TokenStore } from './session/token-store';
import { UNSENT_COUNTS } from './sync/unsent-counts';

/** The app's headless core. It owns the device database and the current session. */
export class Client {
  readonly session = createStore<SessionState>(() => ({ status: 'switching' }));
  private readonly sessionQueue = new TaskQueue();

  constructor(
    private readonly ports: ClientPorts,
    readonly device: Device,
  ) {}

  get account(): Account | undefined {
    const state = this.session.getState();
    return state.status === 'signed_in' ? state.account : undefined;
  }

  async signIn(credentials: LoginRequest): Promise<RequestResult<Profile>> {
    const result = await this.device.http.request<LoginReply>({
      method: 'POST',
      path: '/auth/login',
      body: credentials,
    });
    if (!result.ok) return result;
    const { profile } = result.body;
    await this.switchSession(async () => {
      await this.endSession();
      await new TokenStore(this.ports.secrets, profile.id).write(result.body);
      await this.saveProfile(profile);
    });
    return { ok: true, body: profile };
  }

  /** Unsent work stays in the user's database until their next sign-in. */
  signOut(): Promise<void> {
    return this.switchSession(() => this.endSession());
  }

  close(): Promise<void> {
    return this.sessionQueue.run(async () => {
      await this.account?.close();
      await this.device.database.close();
    });
  }

  /** Opens the session of the stored profile, without the network. */
  async restoreSession(): Promise<void> {
    this.session.setState(await this.readSession(), true);
  }

  /** Closes the open account, lets `change` replace the stored profile, and opens what is then stored. */
  private switchSession(change: () => Promise<void>): Promise<void> {
    return this.sessionQueue.run(async () => {
      const { account } = this;
      if (account) {
        const { pendingCount, failedCount } = await account.database.read(UNSENT_COUNTS);
        const work = {
          userId: account.actor.id,
          userName: account.profile.name,
          itemCount: pendingCount + failedCount,
        };
        await this.device.database.write((transaction) => saveWaitingWork(transaction, work));
        this.session.setState({ status: 'switching' }, true);
      }
      try {
        await account?.close();
        await change();
      } finally {
        await this.restoreSession();
      }
    });
  }

  private async readSession(): Promise<SessionState> {
    const { ports, device } = this;
    const profile = await device.database.read(CURRENT_PROFILE);
    if (!profile)
      return {
        status: 'signed_out',
        waitingWork: (await device.database.read(WAITING_WORK)) ?? [],
      };
    const { id, role, branch } = profile;
    if (!branch) return { status: 'no_branch', profile };

    const account = await startAccount({
      ports,
      profile,
      branch,
      actor: { id, role, branchId: branch.id },
      database: await openDatabase(ports, `user-${id}`, ACCOUNT_MIGRATIONS),
      api: new SignedInApi(device.http, new TokenStore(ports.secrets, id)),
      serverClock: device.serverClock,
      getInstallId: device.getInstallId,
      onProfileChange: (changedProfile) =>
        void this.updateProfile(changedProfile).catch(ports.reportError),
    });
    return { status: 'signed_in', account };
  }

  private updateProfile(profile: Profile): Promise<void> {
    return this.switchSession(async () => {
      const storedProfile = await this.device.database.read(CURRENT_PROFILE);
      if (storedProfile?.id === profile.id) await this.saveProfile(profile);
    });
  }

  private saveProfile(profile: Profile | undefined): Promise<void> {
    return this.device.database.write((transaction) => CURRENT_PROFILE.write(transaction, profile));
  }

  private async endSession(): Promise<void> {
    const profile = await this.device.database.read(CURRENT_PROFILE);
    if (!profile) return;
    const tokenStore = new TokenStore(this.ports.secrets, profile.id);
    const tokens = await tokenStore.read().catch(this.ports.reportError);
    await tokenStore.delete();
    await this.saveProfile(undefined);
    // Signing out does not wait for the network. An unreached session expires on the server.
    if (tokens)
      void this.device.http.request({
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken: tokens.refreshToken },
      });
  }
}

export async function createClient(ports: ClientPorts): Promise<Client> {
  const client = new Client(ports, await openDevice(ports));
  await client.restoreSession();
  return client;
}
