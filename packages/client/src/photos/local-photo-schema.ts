/**
 * One row for each photo whose image is on the phone. Photos that share an image share its `path`.
 * `state` is an `UploadState`, `uploaded` or `downloaded`. The last two set `transferredAt`, in
 * epoch milliseconds of the server's clock.
 */
export const LOCAL_PHOTO_TABLES = [
  `create table localPhotos (
    id text primary key, receiptId text not null, path text not null, takenAt text not null,
    state text not null, attempts integer not null default 0,
    nextAttemptAt integer not null default 0, lastError text, transferredAt integer)`,
  'create index localPhotosByTransfer on localPhotos (transferredAt)',
];
