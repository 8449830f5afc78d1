import { listCollections } from '@courier/domain/cash/collection-fields';
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { OutcomeFields } from '@courier/domain/delivery/outcome-fields';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Position } from '@courier/domain/status/status-event';
import { getCurrentEvent } from '@courier/domain/status/status-rule';
import type { Step } from '@courier/domain/status/step';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { CommandScope } from '../outbox/submit-commands';
import { queuePhotoUploads, type PhotoDraft } from '../photos/upload-queue';
import { queryRecord } from '../records/record-queries';

/** One proof for one or more parcels. */
export interface Outcome {
  /** The receipts as they were when the user opened the form. */
  receipts: readonly Receipt[];
  fields: OutcomeFields;
  photos: readonly PhotoDraft[];
  position: Position | null;
}

/** The step follows the event that the user saw, so a takeover meanwhile cannot refuse the proof. */
async function createOutcomeStep(scope: CommandScope, receipt: Receipt): Promise<Step> {
  const latestReceipt = await queryRecord('receipt', receipt.id).run(scope.transaction);
  const { id: afterEventId, attempts: baseAttempts } = getCurrentEvent(receipt);
  return { ...scope.createStep(latestReceipt ?? receipt), afterEventId, baseAttempts };
}

function createFollowingStep({ createId, now }: CommandScope, step: Step): Step {
  return {
    receiptId: step.receiptId,
    eventId: createId(),
    afterEventId: step.eventId,
    baseAttempts: step.baseAttempts,
    at: toTimestamp(Date.parse(step.at ?? now) + 1),
  };
}

async function buildParcelRequests(
  scope: CommandScope,
  receipt: Receipt,
  { fields, photos, position }: Outcome,
): Promise<CommandRequest[]> {
  const step = await createOutcomeStep(scope, receipt);
  const photoIds = await queuePhotoUploads(scope, receipt.id, photos);
  const collectorId = 'collection' in fields ? fields.collection?.collectorId : null;
  const proof = { photoIds, position, collectorId, isCheckedOnPhone: true };
  switch (fields.kind) {
    case 'delivered':
      return [{ name: 'delivery.deliver', input: { ...step, ...proof, ...fields } }];
    case 'failed':
      return [{ name: 'delivery.fail', input: { ...step, ...proof, ...fields } }];
    case 'returned':
      return [{ name: 'delivery.return', input: { ...step, ...proof, ...fields } }];
    case 'counter':
      // The agent holds the parcel for the moment of handing it over.
      return [
        { name: 'delivery.start', input: step },
        {
          name: 'delivery.deliver',
          input: { ...createFollowingStep(scope, step), ...proof, ...fields, isAtCounter: true },
        },
      ];
  }
}

/** Builds the commands of every parcel, and queues the photos in the transaction that saves them. */
export async function buildOutcomeRequests(
  scope: CommandScope,
  outcome: Outcome,
): Promise<CommandRequest[]> {
  const requests: CommandRequest[] = [];
  for (const receipt of outcome.receipts)
    requests.push(...(await buildParcelRequests(scope, receipt, outcome)));
  const collection = 'collection' in outcome.fields && outcome.fields.collection;
  if (collection) requests.push(...listCollections(outcome.receipts, collection, scope.createId));
  return requests;
}
