import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import { createStep } from '@courier/domain/status/step';
import { addDays, toTimestamp } from '@courier/domain/time/branch-time';
import { submitCommands } from '@courier/server/commands/submit-commands';
import { reserveNumberBlock } from '@courier/server/numbers/number-blocks';
import { uploadPhoto } from '@courier/server/photos/upload-photo';
import { createJpeg } from './delivery-actions';
import { DELIVERY_PROOF } from './parcel-actions';
import { PICKUP_FIELDS } from './pickup-actions';
import { RECEIPT_FIELDS } from './receipt-fields';

export const FAILURE = { failReason: 'recipient_absent' };

/** Creates records through real commands on the server, without phones. Parcels go from `origin` to `destination`. */
export class RecordFactory {
  private readonly blocksByBranchId = new Map();
  private lastClosingDate = '2026-01-01';

  constructor(
    readonly server,
    readonly origin = server.jkt,
    readonly destination = server.bdo,
  ) {}

  get receiptFields() {
    return { ...RECEIPT_FIELDS, destinationCity: this.destination.city, codAmount: 185_000 };
  }

  get now() {
    return toTimestamp(this.server.context.getTime());
  }

  createId() {
    return this.server.context.createId();
  }

  createStep(receipt) {
    return createStep(receipt, this.createId(), this.now);
  }

  /** Each of `commands` is `[name, input]`. */
  submit(user, ...commands) {
    const submissions = commands.map(([name, input]) => ({ id: this.createId(), name, input }));
    return submitCommands(this.server.context, user, submissions);
  }

  async takeNumber(kind, branch = this.origin) {
    let block = this.blocksByBranchId.get(branch.id);
    if (!block || block.first > block.last) {
      const request = { id: this.createId(), deviceId: this.createId() };
      block = await reserveNumberBlock(this.server.context, branch.agent, request);
      this.blocksByBranchId.set(branch.id, block);
    }
    return formatDocumentNumber(kind, branch.code, block.first++);
  }

  takeClosingDate() {
    this.lastClosingDate = addDays(this.lastClosingDate, -1);
    return this.lastClosingDate;
  }

  async createReceiptInput() {
    return {
      receiptId: this.createId(),
      number: await this.takeNumber('receipt'),
      trackingKey: this.createId(),
      fields: this.receiptFields,
      quote: {},
    };
  }

  /** From `out_for_delivery` on, the destination's courier holds the parcel. */
  async createReceipt(status = 'created') {
    const arrive = ['manifest.scanArrival', { acceptUnlisted: true }];
    const start = ['delivery.start', { holderId: this.destination.courier.id }];
    const fail = ['delivery.fail', FAILURE];
    const threeAttempts = [start, fail, start, fail, start, fail];
    const steps = {
      created: [],
      at_destination: [arrive],
      out_for_delivery: [arrive, start],
      delivered: [arrive, start, ['delivery.deliver', DELIVERY_PROOF]],
      failed_attempt: [arrive, ...threeAttempts],
      returned: [arrive, ...threeAttempts, ['delivery.return', {}]],
    }[status];

    const input = await this.createReceiptInput();
    const { receiptId } = input;
    await this.submit(this.origin.courier, ['receipt.create', input]);
    const commands = steps.map(([name, fields]) => [
      name,
      { receiptId, eventId: this.createId(), ...fields },
    ]);
    if (commands.length > 0) await this.submit(this.destination.agent, ...commands);
    return this.server.findRecord('receipt', receiptId);
  }

  /** Creates a receipt in `status` and returns its next step. */
  async createReceiptStep(status = 'created') {
    return this.createStep(await this.createReceipt(status));
  }

  /** Delivers a receipt with a photo id whose image is not uploaded yet. */
  async createPhotoDelivery() {
    const receipt = await this.createReceipt('out_for_delivery');
    const photoId = this.createId();
    const input = { ...this.createStep(receipt), ...DELIVERY_PROOF, photoIds: [photoId] };
    await this.submit(this.destination.courier, ['delivery.deliver', input]);
    return { receipt, photoId };
  }

  async createPhoto() {
    const delivery = await this.createPhotoDelivery();
    const upload = { ids: [delivery.photoId], takenAt: this.now, bytes: await createJpeg() };
    await uploadPhoto(this.server.context, this.destination.courier, upload);
    return delivery;
  }

  async createManifestInput() {
    return {
      manifestId: this.createId(),
      code: await this.takeNumber('manifest'),
      fields: { type: 'outbound', destinationBranchId: this.destination.id, vehicleNote: 'Van' },
    };
  }

  /** `state` is `empty` or, with one receipt, `open`, `closed` or `departed`. */
  async createManifest(state) {
    const input = await this.createManifestInput();
    const { manifestId } = input;
    const receiptId = state === 'empty' ? undefined : (await this.createReceipt()).id;
    const add = ['manifest.addReceipt', { manifestId, receiptId, eventId: this.createId() }];
    const close = ['manifest.close', { manifestId }];
    const parcels = [{ receiptId, eventId: this.createId() }];
    const depart = ['manifest.depart', { manifestId, parcels }];
    const commands = {
      empty: [],
      open: [add],
      closed: [add, close],
      departed: [add, close, depart],
    };
    await this.submit(this.origin.agent, ['manifest.create', input], ...commands[state]);
    return {
      manifestId,
      receipt: receiptId && (await this.server.findRecord('receipt', receiptId)),
    };
  }

  /** Creates a pickup that is assigned to the origin's courier, and returns its id. */
  async createPickup(receiptIds = []) {
    const pickupId = this.createId();
    await this.submit(
      this.origin.courier,
      ['pickup.request', { pickupId, fields: PICKUP_FIELDS }],
      ...receiptIds.map((receiptId) => ['pickup.attachReceipt', { pickupId, receiptId }]),
    );
    return pickupId;
  }

  /** Declares a handover by the origin's courier, and returns its id. */
  async createHandover() {
    const input = { handoverId: this.createId(), declaredAmount: 50_000 };
    await this.submit(this.origin.courier, ['cash.declareHandover', input]);
    return input.handoverId;
  }
}
