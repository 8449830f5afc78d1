import type { Branch } from '@courier/domain/branches/branch';
import { SIGNATURE_BOX } from '@courier/domain/delivery/signature';
import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Position, StatusEvent } from '@courier/domain/status/status-event';
import type { Language } from '@courier/domain/users/user';
import { fromByteArray as encodeBase64 } from 'base64-js';
import {
  createRow,
  createSpace,
  createText,
  RULE,
  type Block,
  type PdfDocument,
} from '../layout/blocks';
import { formatPrintedTime, layOutTitle } from '../layout/sections';

export interface DeliveryProof {
  receipt: Receipt;
  /** The `delivered` event. */
  event: StatusEvent;
  /** The branch that delivered. */
  branch: Branch;
  /** The event's relation in the document's language. */
  relationLabel: string;
  /** Null at the origin branch, which does not hold the destination's users. */
  courierName: string | null;
  /** The event's photos that could be loaded, as JPEGs. */
  photos: Uint8Array[];
}

const ENGLISH = {
  title: 'PROOF OF DELIVERY',
  sender: 'Sender',
  recipient: 'Recipient',
  contents: 'Contents',
  receiver: 'Received by',
  relation: 'Relation',
  time: 'Time',
  place: 'Place',
  counter: 'Branch counter',
  position: 'Phone location',
  noPosition: 'Not recorded',
  courier: 'Handed over by',
  signature: 'Signature',
  photos: 'Photos',
  missingPhotos: 'Photos not included',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'BUKTI PENERIMAAN',
    sender: 'Pengirim',
    recipient: 'Penerima',
    contents: 'Isi paket',
    receiver: 'Diterima oleh',
    relation: 'Hubungan',
    time: 'Waktu',
    place: 'Tempat',
    counter: 'Loket cabang',
    position: 'Lokasi HP',
    noPosition: 'Tidak tercatat',
    courier: 'Diserahkan oleh',
    signature: 'Tanda tangan',
    photos: 'Foto',
    missingPhotos: 'Foto yang tidak disertakan',
  },
};

function formatPosition({ latitude, longitude, accuracyMeters }: Position): string {
  const coordinates = `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
  return accuracyMeters ? `${coordinates} (±${Math.ceil(accuracyMeters)} m)` : coordinates;
}

function layOutHandover(proof: DeliveryProof, language: Language): Block[] {
  const { receipt, event, branch, courierName } = proof;
  const text = TEXT[language];
  const address =
    event.cause === 'counter'
      ? `${text.counter}, ${branch.name}`
      : `${getDeliveryContact(receipt).address}, ${receipt.destinationCity}`;
  return [
    createRow(text.receiver, event.recipientReceivedBy ?? '', { isBold: true }),
    createRow(text.relation, proof.relationLabel),
    createRow(text.time, formatPrintedTime(event.at, branch.timeZone, language)),
    createRow(text.place, address),
    createRow(text.position, event.position ? formatPosition(event.position) : text.noPosition),
    createRow(text.courier, courierName ? `${courierName}, ${branch.name}` : branch.name),
  ];
}

function layOutSignature(signature: string | null, language: Language): PdfDocument['blocks'] {
  if (!signature) return [];
  const { width, height } = SIGNATURE_BOX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><path d="${signature}" fill="none" stroke="#000" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return [
    RULE,
    createText(TEXT[language].signature, { isBold: true }),
    { kind: 'images', dataUris: [`data:image/svg+xml,${encodeURIComponent(svg)}`], heightMm: 35 },
  ];
}

function layOutPhotos({ event, photos }: DeliveryProof, language: Language): PdfDocument['blocks'] {
  if (event.photoIds.length === 0) return [];
  const blocks: PdfDocument['blocks'] = [RULE, createText(TEXT[language].photos, { isBold: true })];
  const missingCount = event.photoIds.length - photos.length;
  if (missingCount > 0) blocks.push(createRow(TEXT[language].missingPhotos, String(missingCount)));
  const dataUris = photos.map((jpeg) => `data:image/jpeg;base64,${encodeBase64(jpeg)}`);
  return [...blocks, createSpace(), { kind: 'images', dataUris, heightMm: 80 }];
}

export function layOutDeliveryProof(proof: DeliveryProof, language: Language): PdfDocument {
  const { receipt, event } = proof;
  const text = TEXT[language];
  return {
    language,
    blocks: [
      ...layOutTitle(text.title, receipt.number),
      RULE,
      createRow(text.sender, receipt.senderName),
      createRow(text.recipient, receipt.recipientName),
      createRow(text.contents, receipt.description),
      RULE,
      ...layOutHandover(proof, language),
      ...layOutSignature(event.signature, language),
      ...layOutPhotos(proof, language),
    ],
  };
}
