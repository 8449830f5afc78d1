import { performance } from 'node:perf_hooks';
import pg from 'pg';
import { getConnectionConfig, ignoreConnectionError } from '../database/database';
import { FEED_CHANNEL } from './publish-changes';

const RECONNECT_DELAY_MS = 1000;
/**
 * Subscribers are notified at most this often. The long polls that wake together share their
 * statements, and the changes of a branch within the interval merge into one reply.
 */
const MIN_INTERVAL_MS = 50;
const MAX_INTERVAL_MS = 2000;
const INTERVAL_FACTOR = 1.25;
const SATURATED_UTILIZATION = 0.98;

/** `hasChanged` is false when the listener is closing. */
type Subscriber = (hasChanged: boolean) => void;

/** Tells long polls in this process that any process has committed a change for their branch. */
export class FeedListener {
  private readonly subscribersByBranch = new Map<string, Set<Subscriber>>();
  private readonly queuedSubscribers = new Set<Subscriber>();
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private throttleTimer: NodeJS.Timeout | undefined;
  private intervalMs = MIN_INTERVAL_MS;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logError: (error: unknown) => void,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(getConnectionConfig(this.databaseUrl));
    this.client = client;
    client.on('error', ignoreConnectionError);
    client.on('notification', ({ payload: branchId = '' }) => this.enqueueSubscribers(branchId));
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
    clearTimeout(this.throttleTimer);
    this.notifyAll();
    await this.client?.end();
  }

  /** A later subscriber needs no notification, because it reads the feed after subscribing. */
  private enqueueSubscribers(branchId: string): void {
    for (const subscriber of this.subscribersByBranch.get(branchId) ?? [])
      this.queuedSubscribers.add(subscriber);
    // The timer lets the other branches of the same commit join.
    this.throttleTimer ??= setTimeout(() => this.notifyQueuedSubscribers(), 0);
  }

  private notifyQueuedSubscribers(): void {
    this.throttleTimer = this.queuedSubscribers.size > 0 ? this.startInterval() : undefined;
    for (const subscriber of this.queuedSubscribers) subscriber(true);
    this.queuedSubscribers.clear();
  }

  /** While the event loop is saturated, the interval grows, which leaves more time for commands. */
  private startInterval(): NodeJS.Timeout {
    const startUtilization = performance.eventLoopUtilization();
    return setTimeout(() => {
      const { utilization } = performance.eventLoopUtilization(startUtilization);
      this.intervalMs =
        utilization > SATURATED_UTILIZATION
          ? Math.min(MAX_INTERVAL_MS, this.intervalMs * INTERVAL_FACTOR)
          : Math.max(MIN_INTERVAL_MS, (this.intervalMs * utilization) / INTERVAL_FACTOR);
      this.notifyQueuedSubscribers();
    }, this.intervalMs);
  }

  private notifyAll(): void {
    for (const subscribers of this.subscribersByBranch.values()) {
      for (const subscriber of subscribers) subscriber(!this.isClosed);
    }
  }
}
