import pg from 'pg';
import { getConnectionConfig, ignoreConnectionError } from '../database/database';
import { FEED_CHANNEL } from './publish-changes';

const RECONNECT_DELAY_MS = 1000;

/** `hasChanged` is false when the listener is closing. */
type Subscriber = (hasChanged: boolean) => void;

/** Tells long polls in this process that any process has committed a change for their branch. */
export class FeedListener {
  private readonly subscribersByBranch = new Map<string, Set<Subscriber>>();
  private readonly changedBranchIds = new Set<string>();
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
    client.on('notification', ({ payload: branchId = '' }) => this.enqueueBranch(branchId));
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
  subscribe(branchId: string, subscriber: Subscriber): () => void {
    const subscribers = this.subscribersByBranch.get(branchId) ?? new Set();
    this.subscribersByBranch.set(branchId, subscribers.add(subscriber));
    if (this.isClosed) subscriber(false);
    return () => subscribers.delete(subscriber);
  }

  /** Releases every long poll, so that none delays a shutdown. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAll();
    await this.client?.end();
  }

  private enqueueBranch(branchId: string): void {
    if (this.changedBranchIds.size === 0) setImmediate(() => this.notifyNextBranch());
    this.changedBranchIds.add(branchId);
  }

  /**
   * Notifies one branch per event loop iteration. A transaction needs an iteration per statement, so
   * under overload it keeps its pace, while the changes of a queued branch merge into one reply.
   */
  private notifyNextBranch(): void {
    const [branchId = ''] = this.changedBranchIds;
    this.changedBranchIds.delete(branchId);
    this.notifyBranch(branchId);
    if (this.changedBranchIds.size > 0) setImmediate(() => this.notifyNextBranch());
  }

  private notifyBranch(branchId: string): void {
    for (const subscriber of this.subscribersByBranch.get(branchId) ?? [])
      subscriber(!this.isClosed);
  }

  private notifyAll(): void {
    for (const branchId of this.subscribersByBranch.keys()) this.notifyBranch(branchId);
  }
}
