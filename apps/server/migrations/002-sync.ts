export const SYNC_TABLES = `
create table "syncEpoch" (epoch text not null, "restoredAt" timestamptz);
insert into "syncEpoch" values ('1');

create table "feedCounters" (
  "branchId" uuid primary key references branches deferrable initially deferred,
  position bigint not null
);

-- One row per record and branch. A change moves the row to the branch's next position.
create table feed (
  "branchId" uuid not null,
  type text collate "C" not null,
  "recordId" text collate "C" not null,
  position bigint not null,
  "closedAt" timestamptz not null,
  "isRemoval" boolean not null,
  primary key ("recordId", "branchId", type)
);
create index on feed ("branchId", position);
create index on feed ("branchId", "closedAt", position);

-- The packed JSON of each record's latest revision, which many phones read for each write.
-- Compressing a row costs more than writing it, so rows stay uncompressed up to the page size.
create table "recordSnapshots" (
  "recordId" text collate "C" not null,
  type text collate "C" not null,
  data text not null,
  primary key ("recordId", type)
) with (toast_tuple_target = 8160, fillfactor = 80);

create table "appliedCommands" (
  id uuid not null,
  "userId" uuid not null,
  "receivedAt" timestamptz not null,
  skipped json,
  "baseRevisions" json,
  primary key (id, "userId")
);

-- Commands that phones resent after a restore, until the work before them has come back.
create table "waitingCommands" (
  sequence bigserial primary key,
  id uuid not null,
  "userId" uuid not null references users,
  envelope json not null,
  "appliedAt" timestamptz,
  "awaitedKey" text collate "C",
  "awaitedRevision" integer,
  "isSuspended" boolean not null,
  unique (id, "userId")
);
create index on "waitingCommands" ("awaitedKey", "awaitedRevision");
create index on "waitingCommands" ("isSuspended", "appliedAt", sequence);

create table "numberSequences" (
  "branchId" uuid primary key references branches deferrable initially deferred,
  "lastReserved" integer not null
);

create table "numberBlocks" (
  id uuid not null,
  "branchId" uuid not null references branches,
  "userId" uuid not null references users,
  "deviceId" uuid not null,
  first integer not null,
  last integer not null,
  "reservedAt" timestamptz not null,
  primary key ("branchId", id),
  unique ("branchId", first)
);
`;
