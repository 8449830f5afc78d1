import type { CommandRequest } from '@courier/domain/commands/registry';
import type { CommandScope } from '../outbox/submit-commands';
import { selectLiveParcels } from './manifest-parcels';

export async function buildDepartRequest(
  { transaction, createStep }: CommandScope,
  manifestId: string,
): Promise<CommandRequest> {
  const parcels = await selectLiveParcels(transaction, manifestId);
  return {
    name: 'manifest.depart',
    input: { manifestId, parcels: parcels.map(({ receipt }) => createStep(receipt)) },
  };
}

/** Closes, departs and arrives a manifest that is bound for its own branch. */
export async function buildSameCityRequests(
  { transaction, createId, createStep }: CommandScope,
  manifestId: string,
): Promise<CommandRequest[]> {
  const parcels = await selectLiveParcels(transaction, manifestId);
  const departures = parcels.map(({ receipt, item }) => ({
    step: createStep(receipt),
    pieces: item.loadedPieces,
  }));
  return [
    { name: 'manifest.close', input: { manifestId } },
    { name: 'manifest.depart', input: { manifestId, parcels: departures.map(({ step }) => step) } },
    ...departures.map(({ step, pieces }): CommandRequest => ({
      name: 'manifest.scanArrival',
      input: { receiptId: step.receiptId, eventId: createId(), afterEventId: step.eventId, pieces },
    })),
    { name: 'manifest.arrive', input: { manifestId } },
  ];
}
