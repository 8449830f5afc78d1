import { advanceCursor, LONG_POLL_TIMEOUT_MS, type WaitReply } from '@courier/domain/sync/protocol';
import type { Unsubscribe } from '../ports';
import type { AccountContext } from '../session/account-context';
import type { SyncLoop } from './sync-loop';
import { SYNC_POSITION, withCursor } from './sync-position';

const REQUEST_TIMEOUT_MS = LONG_POLL_TIMEOUT_MS + 15_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Wakes `loop` whenever the server has changes, until the returned function is called. */
export function startLongPoll(
  { database, api, ports }: AccountContext,
  loop: SyncLoop,
): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  let cancelTimer: (() => void) | undefined;
  let hasFailed = false;

  async function readCursor(): Promise<string | undefined> {
    return (await database.read(SYNC_POSITION))?.cursor;
  }

  /** Returns false when polling again at once would be a busy loop. */
  async function pollOnce(): Promise<boolean> {
    if (api.state.getState().accessProblem) return false;
    // Without a cursor the server replies at once, which detects its return after a failure.
    const cursor = hasFailed ? undefined : await readCursor();
    const path = withCursor('/sync/wait', cursor);
    const result = await api.request<WaitReply>({
      method: 'GET',
      path,
      timeoutMs: REQUEST_TIMEOUT_MS,
      signals: [signal],
    });
    if (signal.aborted) return false;
    hasFailed = !result.ok;
    loop.reportReachability(result.ok);
    if (!result.ok || !result.body.hasChanges) return result.ok;

    const { page } = result.body;
    if (page && cursor) {
      const nextCursor = advanceCursor(cursor, page.position);
      // The pull that follows this phone's own push has usually stored the page already.
      if ((await readCursor()) === nextCursor) return !signal.aborted;
      await loop.run({ requestCursor: cursor, page: { ...page, cursor: nextCursor } });
    } else await loop.run();
    return !signal.aborted && (await readCursor()) !== cursor;
  }

  async function runPollLoop(retryDelayMs: number): Promise<void> {
    let delayMs = retryDelayMs;
    try {
      while (await pollOnce()) delayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      ports.reportError(error);
    }
    if (signal.aborted) return;
    cancelTimer = ports.clock.setTimer(
      () => void runPollLoop(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)),
      delayMs,
    );
  }

  void runPollLoop(MIN_RETRY_DELAY_MS);
  return () => {
    controller.abort();
    cancelTimer?.();
  };
}
