import type { LiveQuery } from '../database/database';
import { selectCount } from '../database/statements';
import { OUTBOX_COUNTS, type OutboxCounts } from '../outbox/outbox-counts';

const UNSENT_IMAGE_COUNT =
  'select count(distinct path) as count from localPhotos where transferredAt is null';

/** Counts outbox items and photo uploads together. An image that parcels share counts once. */
export const UNSENT_COUNTS: LiveQuery<OutboxCounts> = {
  tables: [...OUTBOX_COUNTS.tables, 'localPhotos'],
  async run(reader) {
    const { pendingCount, failedCount } = await OUTBOX_COUNTS.run(reader);
    const imageCount = await selectCount(reader, UNSENT_IMAGE_COUNT);
    const failedImageCount = await selectCount(
      reader,
      `${UNSENT_IMAGE_COUNT} and state <> 'pending'`,
    );
    return {
      pendingCount: pendingCount + imageCount - failedImageCount,
      failedCount: failedCount + failedImageCount,
    };
  },
};
