import pg from 'pg';
import { getConnectionConfig, ignoreConnectionError } from '../database/database';
import { FEED_CHANNEL } from './publish-changes';

const RECONNECT_DELAY_MS = 1000;

/** Tells long polls in this process that any process has committed a change for their branch. */
export class FeedListener {
  private readonly subscribersByBranch = new Map<string, Set<() => void>>();
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logError: (error: unknown) => void,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(getConnectionConfig(this.databaseUrl));
    this.client = client;
    client.on('error', ignoreConnectionError);
    client.on('notification', ({ payload: branchId = '' }) => this.notifyBranch(branchId));
    client.once('end', () => {
      if (!this.isClosed)
        this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${FEED_CHANNEL}`);
      // Notifications sent while the connection was down are lost.
      this.notifyAll();
    } catch (error) {
      this.logError(error);
      await client.end();
    }
  }

  /** Returns the function that unsubscribes. */
  subscribe(branchId: string, onChange: () => void): () => void {
    const subscribers = this.subscribersByBranch.get(branchId) ?? new Set();
    this.subscribersByBranch.set(branchId, subscribers.add(onChange));
    if (this.isClosed) onChange();
    return () => subscribers.delete(onChange);
  }

  /** Releases every long poll, so that none delays a shutdown. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAll();
    await this.client?.end();
  }

  private notifyBranch(branchId: string): void {
    for (const onChange of this.subscribersByBranch.get(branchId) ?? []) onChange();
  }

  private notifyAll(): void {
    for (const branchId of this.subscribersByBranch.keys()) this.notifyBranch(branchId);
  }
}
