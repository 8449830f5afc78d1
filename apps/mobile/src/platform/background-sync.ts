import type { Client } from '@courier/client/client';
import { UNSENT_COUNTS } from '@courier/client/sync/unsent-counts';
import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'sync-unsent-work';
/** Android's shortest interval. Either system may run the task less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

interface BackgroundSyncOptions {
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  backgroundTask: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
  /** Must resolve to the client that the screens use, so that one sync loop sends the outbox. */
  loadClient: () => Promise<Client>;
  reportError: (error: unknown) => void;
}

/** Resolves to false when the server could not be reached. */
async function sendUnsentWork({ account }: Client): Promise<boolean> {
  if (!account) return true;
  const { pendingCount, failedCount } = await account.database.read(UNSENT_COUNTS);
  if (pendingCount + failedCount === 0) return true;
  await account.sync();
  await account.photoUploader.run();
  return account.syncStatus.getState().isOnline;
}

/** Call it while the entry module loads: the system starts the task without mounting a screen. */
export function registerBackgroundSync(options: BackgroundSyncOptions): void {
  const { taskManager, backgroundTask, loadClient, reportError } = options;
  const { Success, Failed } = backgroundTask.BackgroundTaskResult;
  taskManager.defineTask(TASK_NAME, async () => {
    try {
      return (await sendUnsentWork(await loadClient())) ? Success : Failed;
    } catch (error) {
      reportError(error);
      return Failed;
    }
  });
  backgroundTask
    .registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    .catch(reportError);
}
