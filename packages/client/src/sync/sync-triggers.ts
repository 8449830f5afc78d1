import type { Unsubscribe } from '../ports';
import type { AccountContext } from '../session/account-context';
import { startLongPoll } from './long-poll';
import type { SyncLoop } from './sync-loop';

/** Syncs now, on reconnect and on foreground, and long-polls while in the foreground. */
export function startSyncTriggers(context: AccountContext, loop: SyncLoop): Unsubscribe {
  const { isConnected, isForeground } = context.ports;
  let stopLongPoll: Unsubscribe | undefined;

  function restartLongPoll(): void {
    stopLongPoll?.();
    stopLongPoll = isForeground.get() ? startLongPoll(context, loop) : undefined;
  }

  const unsubscribeConnectivity = isConnected.subscribe((hasConnected) => {
    if (!hasConnected) return;
    void loop.restart();
    // A poll that was opened on the previous network may never return.
    restartLongPoll();
  });
  const unsubscribeForeground = isForeground.subscribe((hasEnteredForeground) => {
    if (hasEnteredForeground) void loop.run();
    restartLongPoll();
  });

  void loop.run();
  restartLongPoll();
  return () => {
    unsubscribeConnectivity();
    unsubscribeForeground();
    stopLongPoll?.();
  };
}
