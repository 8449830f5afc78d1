import type { Photo } from '@courier/domain/photos/photo';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import type { SqlReader } from '../database/database';
import { selectCount } from '../database/statements';
import { TaskQueue } from '../database/task-queue';
import type { SqlValue } from '../ports';
import { queryRecord } from '../records/record-queries';
import type { AccountContext } from '../session/account-context';
import type { PhotoDraft } from './upload-queue';

/** An uploaded image is kept this long, so that it can be resent after a restore of the server. */
const RETENTION_MS = 7 * DAY_MS;
const DOWNLOAD_TIMEOUT_MS = 90_000;

async function selectPaths(
  reader: SqlReader,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const rows = await reader.select<{ path: string }>(
    `select path from localPhotos ${clauses}`,
    parameters,
  );
  return rows.map(({ path }) => path);
}

/** One user's image files: drafts, unsent and recent uploads, and recent downloads. */
export class PhotoFiles {
  /** Keeps a cleanup from deleting a file that is being written. */
  private readonly queue = new TaskQueue();
  private readonly directory: string;

  constructor(private readonly context: AccountContext) {
    this.directory = `photos/${context.actor.id}`;
  }

  async saveDraft(jpeg: Uint8Array): Promise<PhotoDraft> {
    const { ports, serverClock } = this.context;
    const path = this.getPath(ports.createId());
    await this.queue.run(() => ports.files.write(path, jpeg));
    const uri = await ports.files.getUri(path);
    if (!uri) throw new Error(`File ${path} does not exist after its write.`);
    return { path, uri, takenAt: toTimestamp(serverClock.getTime()) };
  }

  /** Returns the URI of a photo's image, downloading it if necessary, or null while it is unavailable. */
  async loadUri(photoId: string): Promise<string | null> {
    const path = await this.resolvePath(photoId);
    return path ? this.context.ports.files.getUri(path) : null;
  }

  /** Like `loadUri`, and returns the JPEG itself. */
  async loadBytes(photoId: string): Promise<Uint8Array | null> {
    const path = await this.resolvePath(photoId);
    return path ? this.context.ports.files.read(path) : null;
  }

  /** Deletes the files without a row, such as drafts of forms that were never saved. No form may be open when it is called. */
  deleteAbandonedFiles(): Promise<void> {
    const { database, ports } = this.context;
    return this.queue.run(async () => {
      const referencedPaths = new Set(await database.read({ run: selectPaths }));
      for (const path of await ports.files.list(this.directory)) {
        if (!referencedPaths.has(path)) await ports.files.delete(path);
      }
    });
  }

  /** Deletes the images that were uploaded or downloaded more than seven days ago. */
  deleteExpiredFiles(serverTimeMs: number): Promise<void> {
    const { database, ports } = this.context;
    const cutoffMs = serverTimeMs - RETENTION_MS;
    return this.queue.run(async () => {
      const expiredCount = await database.read({
        run: (reader) =>
          selectCount(reader, 'select count(*) as count from localPhotos where transferredAt < ?', [
            cutoffMs,
          ]),
      });
      if (expiredCount === 0) return;
      const expiredPaths = await database.write(async (transaction) => {
        const paths = await selectPaths(
          transaction,
          'group by path having count(*) = sum(transferredAt < ?)',
          [cutoffMs],
        );
        await transaction.execute('delete from localPhotos where transferredAt < ?', [cutoffMs]);
        return paths;
      });
      for (const path of expiredPaths) await ports.files.delete(path);
    });
  }

  /** Resolves when no write or cleanup is in progress. */
  waitUntilIdle(): Promise<void> {
    return this.queue.run(() => Promise.resolve());
  }

  private getPath(name: string): string {
    return `${this.directory}/${name}.jpg`;
  }

  private async resolvePath(photoId: string): Promise<string | null> {
    const { database, ports } = this.context;
    const [path] = await database.read({
      run: (reader) => selectPaths(reader, 'where id = ?', [photoId]),
    });
    if (path && (await ports.files.getUri(path))) return path;
    const photo = await database.read(queryRecord('photo', photoId));
    if (!photo && (await ports.files.getUri(this.getPath(photoId)))) return this.getPath(photoId);
    return this.downloadImage(photoId, photo);
  }

  /** `photo` is null for a pruned receipt. Its file then gets no row, so `deleteAbandonedFiles` removes it. */
  private async downloadImage(photoId: string, photo: Photo | null): Promise<string | null> {
    const { api, database, ports, serverClock } = this.context;
    const result = await api.request<Uint8Array>({
      method: 'GET',
      path: `/photos/${photoId}`,
      responseType: 'bytes',
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (!result.ok) return null;

    const path = this.getPath(photo?.imageHash ?? photoId);
    await this.queue.run(async () => {
      await ports.files.write(path, result.body);
      if (!photo) return;
      await database.write((transaction) =>
        transaction.execute(
          `insert or replace into localPhotos (id, receiptId, path, takenAt, state, transferredAt)
            values (?, ?, ?, ?, 'downloaded', ?)`,
          [photo.id, photo.receiptId, path, photo.takenAt, serverClock.getTime()],
        ),
      );
    });
    return path;
  }
}
