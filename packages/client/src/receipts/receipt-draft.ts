import {
  createSenderFormValues,
  EMPTY_FORM_VALUES,
  type ReceiptFormValues,
  type Sender,
} from '@courier/domain/receipts/receipt-form-values';
import type { LiveQuery, SqlReader } from '../database/database';
import { defineSetting, type Setting } from '../database/settings';
import { queryRecord } from '../records/record-queries';

interface ReceiptSource {
  pickupId?: string;
  /** The id of the receipt whose sender is sending another parcel. */
  senderOf?: string;
}

export type ReceiptDraft = Setting<ReceiptFormValues>;

/** The unsaved form of a new receipt. The counter and each pickup have their own. */
export function defineReceiptDraft(pickupId: string | undefined): ReceiptDraft {
  return defineSetting(`receiptDraft:${pickupId ?? 'counter'}`);
}

export interface FormStart {
  /** An empty form, with the sender filled in when the source names one. */
  blankValues: ReceiptFormValues;
  draftValues: ReceiptFormValues | undefined;
}

function findSender(reader: SqlReader, source: ReceiptSource): Promise<Sender | null> {
  if (source.senderOf) return queryRecord('receipt', source.senderOf).run(reader);
  if (source.pickupId) return queryRecord('pickup', source.pickupId).run(reader);
  return Promise.resolve(null);
}

/** Yields the values that the form of a new receipt starts from, once. */
export function queryFormStart(source: ReceiptSource): LiveQuery<FormStart> {
  return {
    tables: [],
    async run(reader): Promise<FormStart> {
      const sender = await findSender(reader, source);
      return {
        blankValues: sender ? createSenderFormValues(sender) : EMPTY_FORM_VALUES,
        draftValues: await defineReceiptDraft(source.pickupId).run(reader),
      };
    },
  };
}
