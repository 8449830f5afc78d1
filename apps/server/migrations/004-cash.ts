export const CASH_TABLES = `
alter table receipts
  add "paidAtOrigin" bigint not null,
  add "paidAtDoor" bigint not null,
  add "isDisputed" boolean not null,
  add "payoutId" uuid;

create table "cashBalances" (
  id text collate "C" primary key,
  revision integer not null,
  "branchId" uuid not null references branches,
  "userId" uuid not null references users,
  "cashInHand" bigint not null,
  shortage bigint not null
);

create table handovers (
  id uuid primary key,
  revision integer not null,
  "branchId" uuid not null references branches,
  status text not null,
  "fromUserId" uuid not null references users,
  "fromUserName" text not null,
  "declaredAmount" bigint not null,
  "declaredAt" timestamptz not null,
  "countedBy" uuid references users check ("countedBy" <> "fromUserId"),
  "countedByName" text,
  "countedAmount" bigint,
  "closedAt" timestamptz
);

create table payouts (
  id uuid primary key,
  revision integer not null,
  "branchId" uuid not null references branches,
  "senderName" text not null,
  "senderPhone" text not null,
  method text not null,
  amount bigint not null,
  lines jsonb not null,
  note text not null,
  "paidBy" uuid not null references users,
  "paidAt" timestamptz not null
);

create table "ledgerEntries" (
  id uuid primary key,
  -- Every update increments the revision, so this check makes the table append-only.
  revision integer not null check (revision = 1),
  "branchId" uuid not null references branches,
  "userId" uuid not null references users,
  kind text not null,
  method text not null,
  amount bigint not null,
  purpose text,
  -- Not a foreign key: the money is kept when the receipt is refused.
  "receiptId" uuid,
  "receiptNumber" text,
  "originBranchId" uuid,
  "handoverId" uuid references handovers,
  "payoutId" uuid references payouts,
  reason text not null,
  "recordedBy" uuid not null,
  at timestamptz not null,
  "receivedAt" timestamptz not null
);
create index on "ledgerEntries" ("receiptId");
create index on "ledgerEntries" ("branchId", at, id);

create table closings (
  id text collate "C" primary key,
  revision integer not null check (revision = 1),
  "branchId" uuid not null references branches,
  "userId" uuid references users,
  date date not null,
  "openingBalance" bigint not null,
  "entryIds" uuid[] not null,
  cancellations jsonb not null,
  overrides jsonb not null,
  "closedBy" uuid not null references users,
  "closedAt" timestamptz not null
);
`;
