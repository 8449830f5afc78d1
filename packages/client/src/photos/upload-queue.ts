// Photos upload apart from the outbox, so that a slow image never delays a status.
import type { LiveQuery, Transaction } from '../database/database';
import { insertRows, JSON_LIST, selectCount } from '../database/statements';
import type { RequestFailure } from '../http/http-client';
import type { CommandScope } from '../outbox/submit-commands';

/** An image in permanent storage that belongs to no outcome yet. */
export interface PhotoDraft {
  /** Relative to the file store, whose absolute location changes when an iOS app is updated. */
  path: string;
  /** For display only. It is never stored. */
  uri: string;
  takenAt: string;
}

/** `exhausted` follows five failures. A `refused` upload is sent again only on the user's request. */
export type UploadState = 'pending' | 'exhausted' | 'refused';

export type UploadError = RequestFailure | { kind: 'file_missing' } | { kind: 'file_unreadable' };

/** One unsent image, with the photos that share it. */
export interface PhotoUpload extends Omit<PhotoDraft, 'uri'> {
  photoIds: string[];
  receiptNumbers: string[];
  state: UploadState;
  /** True while the outcome is in the outbox. The server accepts a photo only after its outcome. */
  isHeld: boolean;
  attempts: number;
  /** In epoch milliseconds of the device's clock. */
  nextAttemptAt: number;
  lastError: UploadError | null;
}

type UploadRow = Omit<PhotoUpload, 'photoIds' | 'receiptNumbers' | 'isHeld' | 'lastError'> & {
  photoIds: string;
  receiptNumbers: string | null;
  isHeld: number;
  lastError: string | null;
};

/** The unsent images. Those that failed least come first, so one bad image blocks no other. */
export const PHOTO_UPLOADS: LiveQuery<PhotoUpload[]> = {
  tables: ['localPhotos', 'outbox'],
  async run(reader) {
    const rows = await reader.select<UploadRow>(
      `select path, takenAt, state, min(attempts) as attempts, nextAttemptAt, lastError,
        group_concat(localPhotos.id) as photoIds, group_concat(receipts.number) as receiptNumbers,
        localPhotos.id in (
          select value from outbox, json_each(outbox.payload, '$.input.photoIds')) as isHeld
      from localPhotos left join receipts on receipts.id = receiptId
      where transferredAt is null
      group by path, state, isHeld order by attempts, takenAt, path`,
    );
    return rows.map((row) => ({
      ...row,
      photoIds: row.photoIds.split(','),
      receiptNumbers: row.receiptNumbers?.split(',') ?? [],
      isHeld: row.isHeld === 1,
      lastError: row.lastError ? (JSON.parse(row.lastError) as UploadError) : null,
    }));
  },
};

export function queryIsPhotoUnsent(photoId: string): LiveQuery<boolean> {
  const sql = 'select count(*) as count from localPhotos where id = ? and transferredAt is null';
  return {
    tables: ['localPhotos'],
    run: async (reader) => (await selectCount(reader, sql, [photoId])) > 0,
  };
}

/** Queues `drafts` for one receipt in the outcome's transaction, and returns its `photoIds`. */
export async function queuePhotoUploads(
  { transaction, createId }: CommandScope,
  receiptId: string,
  drafts: readonly PhotoDraft[],
): Promise<string[]> {
  const rows = drafts.map(({ path, takenAt }) => ({
    id: createId(),
    receiptId,
    path,
    takenAt,
    state: 'pending',
  }));
  await insertRows(transaction, 'localPhotos', rows);
  return rows.map(({ id }) => id);
}

export function saveUploadState(transaction: Transaction, upload: PhotoUpload): Promise<void> {
  const { state, attempts, nextAttemptAt, lastError, photoIds } = upload;
  return transaction.execute(
    `update localPhotos set state = ?, attempts = ?, nextAttemptAt = ?, lastError = ?
      where transferredAt is null and id in ${JSON_LIST}`,
    [state, attempts, nextAttemptAt, JSON.stringify(lastError), JSON.stringify(photoIds)],
  );
}

export function markUploaded(
  transaction: Transaction,
  photoIds: string[],
  serverTimeMs: number,
): Promise<void> {
  return transaction.execute(
    `update localPhotos set state = 'uploaded', attempts = 0, nextAttemptAt = 0, lastError = null,
      transferredAt = ? where id in ${JSON_LIST}`,
    [serverTimeMs, JSON.stringify(photoIds)],
  );
}

/** Makes every upload that is waiting or has run out of attempts due now, with all its attempts. */
export function restartUploadRetries(transaction: Transaction): Promise<void> {
  return transaction.execute(
    `update localPhotos set state = 'pending', attempts = 0, nextAttemptAt = 0
      where transferredAt is null and attempts > 0 and state <> 'refused'`,
  );
}

/** Queues every uploaded image that the phone still holds again, after a restore of the server. */
export function requeueUploadedPhotos(transaction: Transaction): Promise<void> {
  return transaction.execute(
    "update localPhotos set state = 'pending', transferredAt = null where state = 'uploaded'",
  );
}

/** Removes an upload whose file no longer exists. Any other upload is proof and stays queued. */
export function dismissMissingUpload(
  transaction: Transaction,
  { photoIds }: PhotoUpload,
): Promise<void> {
  return transaction.execute(
    `delete from localPhotos where lastError ->> 'kind' = 'file_missing' and id in ${JSON_LIST}`,
    [JSON.stringify(photoIds)],
  );
}
