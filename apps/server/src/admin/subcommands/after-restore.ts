import type { Command } from 'commander';
import { startNewEpoch } from '../../restore/epoch';
import { runAction } from '../run-action';

const MANUAL_STEPS = `Each user must sign in again on each phone within 7 days. The phone then resends their last 7 days of work.

Phones cannot bring back what was done online only. Redo these if they happened after the backup:
  - branches added, and cities or users moved
  - accounts added (use the same email and branch, so that their work comes back)
  - account edits, deactivations and password changes (a deactivated user's work does not come back)
  - tariff imports
  - calls that other programs made to the API

Make no COD payout at a branch until its agents have synced, because a sender can appear to be owed again.`;

export function defineAfterRestore(program: Command): void {
  program
    .command('after-restore')
    .description('prepare a database restored from a backup, before the server starts')
    .action(() =>
      runAction(async (context) => {
        const numberGap = await startNewEpoch(context);
        return `Started a new epoch, ended all sign-ins and moved each number sequence by ${numberGap}.\n${MANUAL_STEPS}`;
      }),
    );
}
