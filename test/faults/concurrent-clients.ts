import { setTimeout } from 'node:timers/promises';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { createCommand } from '../support/api-requests';

const RETRY_DELAY_MS = 25;

/** One user's HTTP connection, which moves on to the next of `serverUrls` after a failure. */
class FailoverConnection {
  failureCount = 0;

  constructor(
    private readonly serverUrls,
    private readonly headers,
  ) {}

  /** Repeats the request until it gets a 200 reply without a `try_again` verdict. */
  async send(path, body = undefined) {
    for (;;) {
      const reply = await this.sendOnce(path, body).catch(() => undefined);
      if (reply && !reply.verdicts?.some(({ outcome }) => outcome === 'try_again')) return reply;
      this.failureCount++;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  private async sendOnce(path, body) {
    const serverUrl = this.serverUrls[this.failureCount % this.serverUrls.length];
    const response = await fetch(serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { ...this.headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    return response.ok ? reply : undefined;
  }
}

export async function openConnection(server, user, serverUrls) {
  return new FailoverConnection(serverUrls, await server.createAuthorizationHeaders(user));
}

/** Builds a paid receipt from the factory's origin to its destination, and a note on each of `sharedReceipts`. */
export async function createWriterBatch(factory, sharedReceipts) {
  const input = await factory.createReceiptInput();
  const { receiptId, number: receiptNumber } = input;
  const payment = {
    entryId: factory.createId(),
    receiptId,
    receiptNumber,
    amount: 27_000,
    method: 'cash',
  };
  return [
    createCommand('receipt.create', input),
    createCommand('cash.recordPayment', payment),
    ...sharedReceipts.map(({ id }) =>
      createCommand('remark.addNote', { receiptId: id, text: 'Dicek' }),
    ),
  ];
}

/** Follows a branch's feed without pausing, and keeps the revision of each receipt that it delivers. */
export class FeedReader {
  readonly revisionsByReceiptId = {};
  private isStopping = false;
  private following;

  constructor(private readonly connection) {}

  async start() {
    const { cursor } = await this.connection.send('/sync/pull');
    this.following = this.followFeed(cursor.replace(/\d+$/, '0'));
  }

  /** Resolves after a last read up to the feed's head. */
  stop() {
    this.isStopping = true;
    return this.following;
  }

  private async followFeed(startCursor) {
    let page = { cursor: startCursor };
    let isLastRead;
    do {
      isLastRead = this.isStopping;
      page = await this.connection.send(`/sync/pull?cursor=${page.cursor}`);
      for (const { id, revision } of decodeBatch(page.records).receipt ?? [])
        this.revisionsByReceiptId[id] = revision;
    } while (!isLastRead || page.hasMore);
  }
}
