import type { LiveQuery } from '../database/database';

export interface UnsentCounts {
  /** Commands that were saved together, such as a receipt and its payment, count once. */
  pendingCount: number;
  /** The items that need the user: exhausted, refused or partial. */
  failedCount: number;
}

const UNSENT_IMAGE_COUNT =
  'select count(distinct path) from localPhotos where transferredAt is null';

const COUNTS_STATEMENT = `select
  (select count(distinct submissionId) from outbox where state = 'pending')
    + (${UNSENT_IMAGE_COUNT} and state = 'pending') as pendingCount,
  (select count(*) from outbox where state <> 'pending')
    + (${UNSENT_IMAGE_COUNT} and state <> 'pending') as failedCount`;

/** Counts outbox items and photo uploads together. An image that parcels share counts once. */
export const UNSENT_COUNTS: LiveQuery<UnsentCounts> = {
  tables: ['outbox', 'localPhotos'],
  async run(reader) {
    const [counts] = await reader.select<UnsentCounts>(COUNTS_STATEMENT);
    return counts ?? { pendingCount: 0, failedCount: 0 };
  },
};
