import { getAmountToCollect } from '../receipts/amount-to-collect';
import { getDeliveryContact, type DeliveryContact } from '../receipts/delivery-contact';
import type { Receipt } from '../receipts/receipt';
import { getCurrentEvent } from '../status/status-rule';
import { getAttemptNumber } from './attempt-number';

/** The parcels for one recipient at one address. */
export interface Stop<Parcel extends Receipt = Receipt> {
  /** The id of the first receipt. */
  id: string;
  recipientName: string;
  contact: DeliveryContact;
  /** The address with its city, for a map search. */
  mapAddress: string;
  receipts: Parcel[];
  amountToCollect: number;
  /** The highest attempt number among the receipts. */
  attemptNumber: number;
}

function getStopKey({ phone, address }: DeliveryContact): string {
  return `${phone} ${address.toLowerCase().replace(/[\s.,]/g, '')}`;
}

/** Groups `receipts` into stops. Each stop takes the index of its first receipt. */
export function groupIntoStops<Parcel extends Receipt>(
  receipts: readonly Parcel[],
): Stop<Parcel>[] {
  const stopsByKey = new Map<string, Stop<Parcel>>();
  for (const receipt of receipts) {
    const contact = getDeliveryContact(receipt);
    const key = getStopKey(contact);
    const stop = stopsByKey.get(key) ?? {
      id: receipt.id,
      recipientName: receipt.recipientName,
      contact,
      mapAddress: `${contact.address}, ${receipt.destinationCity}`,
      receipts: [],
      amountToCollect: 0,
      attemptNumber: 1,
    };
    stop.receipts.push(receipt);
    stop.amountToCollect += getAmountToCollect(receipt);
    stop.attemptNumber = Math.max(stop.attemptNumber, getAttemptNumber(receipt) ?? 1);
    stopsByKey.set(key, stop);
  }
  return [...stopsByKey.values()];
}

/** Sorts by `orderedIds`. Receipts that it does not list follow, in the order they went out. */
export function sortByStopOrder<Parcel extends Receipt>(
  receipts: readonly Parcel[],
  orderedIds: readonly string[],
): Parcel[] {
  const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
  return receipts
    .map((receipt) => ({
      receipt,
      index: indexesById.get(receipt.id) ?? orderedIds.length,
      startTimeMs: Date.parse(getCurrentEvent(receipt).at),
    }))
    .sort((left, right) => left.index - right.index || left.startTimeMs - right.startTimeMs)
    .map(({ receipt }) => receipt);
}
