/** Each record type has a table whose columns are the record's fields. */
export const CORE_TABLES = `
create table branches (
  id uuid primary key,
  revision integer not null,
  code text not null unique,
  name text not null,
  city text not null,
  "timeZone" text not null
);

create table users (
  id uuid primary key,
  revision integer not null,
  "authSubject" text not null unique,
  name text not null,
  phone text not null,
  role text not null,
  "branchId" uuid references branches,
  active boolean not null,
  language text
);
create index on users ("branchId");

create table coverage (
  id text primary key,
  revision integer not null,
  "branchId" uuid references branches
);

create table tariffs (
  id uuid primary key,
  revision integer not null,
  "originBranchId" uuid not null references branches,
  "destinationCity" text not null,
  service text not null,
  "pricePerKg" bigint not null,
  "minCharge" bigint not null,
  "etaDays" integer not null,
  "retiredAt" timestamptz,
  -- Unlike a unique index, a deferrable constraint is checked at the end of a bulk statement.
  constraint one_current_tariff_per_route exclude
    ("originBranchId" with =, "destinationCity" with =, service with =)
    where ("retiredAt" is null) deferrable
);
create index on tariffs ("destinationCity");
create index on tariffs ("originBranchId");

create table pickups (
  id uuid primary key,
  revision integer not null,
  "branchId" uuid not null references branches,
  "senderName" text not null,
  "senderPhone" text not null,
  "senderAddress" text not null,
  "estPieces" integer not null,
  "estWeightKg" numeric(10, 3) not null,
  date date not null,
  "window" text not null,
  notes text not null,
  "assignedCourierId" uuid references users,
  "formerCourierIds" uuid[] not null,
  "lastChangeId" uuid not null,
  status text not null,
  "cancelReason" text,
  "receiptIds" uuid[] not null,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  "closedAt" timestamptz
);

create table manifests (
  id uuid primary key,
  revision integer not null,
  code text not null unique,
  type text not null,
  "originBranchId" uuid not null references branches,
  "destinationBranchId" uuid references branches,
  "courierId" uuid references users,
  "vehicleNote" text not null,
  status text not null,
  "receiptCount" integer not null check ("receiptCount" >= 0),
  "pieceCount" integer not null,
  "chargeableKg" integer not null,
  "createdAt" timestamptz not null,
  "sheetPrinted" boolean not null,
  "departedAt" timestamptz,
  "arrivedAt" timestamptz,
  "deletedAt" timestamptz
);

-- An update that fits into its page's free space writes no index entries.
create table receipts (
  id uuid primary key,
  revision integer not null,
  number text not null unique,
  version integer not null,
  "lastEditId" uuid,
  "originBranchId" uuid not null references branches,
  "destinationCity" text not null,
  "destinationBranchId" uuid references branches,
  "formerDestinationBranchIds" uuid[] not null,
  "senderName" text not null,
  "senderPhone" text not null,
  "senderAddress" text not null,
  "recipientName" text not null,
  "recipientPhone" text not null,
  "recipientAddress" text not null,
  "recipientPostal" text not null,
  description text not null,
  pieces integer not null,
  "weightKg" numeric(6, 3) not null,
  "lengthCm" integer not null,
  "widthCm" integer not null,
  "heightCm" integer not null,
  "declaredValue" bigint not null,
  insured boolean not null,
  service text not null,
  "tariffId" uuid,
  "etaDays" integer,
  "chargeableKg" integer not null,
  "computedShippingCost" bigint not null,
  "shippingCost" bigint not null,
  "insuranceCost" bigint not null,
  "totalCost" bigint not null check ("totalCost" = "shippingCost" + "insuranceCost"),
  "costOverridden" boolean not null,
  "overrideReason" text,
  "shippingPayment" text not null,
  "codAmount" bigint not null,
  status text not null,
  attempts integer not null,
  "holderId" uuid,
  "closedAt" timestamptz,
  "broughtBackEventId" uuid,
  "printedPieces" integer[] not null,
  "receiptPrinted" boolean not null,
  "trackingKey" text,
  "returnReceiptId" uuid,
  "returnOfReceiptId" uuid,
  "pickupId" uuid references pickups,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null
) with (fillfactor = 85);
create index on receipts ("destinationCity") where "destinationBranchId" is null;
create index on receipts ("originBranchId", "createdAt", id);
create index on receipts ("destinationBranchId", "createdAt", id);

create table "statusEvents" (
  id uuid not null,
  "receiptId" uuid not null references receipts,
  status text not null,
  note text not null,
  "byUserId" uuid not null,
  "branchId" uuid not null,
  at timestamptz not null,
  "receivedAt" timestamptz not null,
  "afterEventId" uuid,
  "holderId" uuid,
  attempts integer not null,
  cause text,
  "recipientReceivedBy" text,
  relation text,
  "collectorId" uuid,
  "failReason" text,
  "photoIds" uuid[] not null,
  signature text,
  position jsonb,
  primary key ("receiptId", id)
);
create index on "statusEvents" using gin ("photoIds") where "photoIds" <> '{}';

create table remarks (
  id uuid not null,
  "receiptId" uuid not null references receipts,
  kind text not null,
  text text not null,
  "afterEventId" uuid not null,
  "correctedAddress" text,
  "correctedPhone" text,
  "voidedEventId" uuid,
  "byUserId" uuid not null references users,
  "branchId" uuid not null references branches,
  at timestamptz not null,
  primary key ("receiptId", id)
);

create table "manifestItems" (
  id text collate "C" primary key,
  revision integer not null,
  "manifestId" uuid not null references manifests,
  "receiptId" uuid not null references receipts,
  "originBranchId" uuid not null,
  "destinationBranchId" uuid,
  "addedAt" timestamptz not null,
  exit text,
  "exitedAt" timestamptz,
  "pieceCount" integer not null,
  "loadedPieces" integer[] not null,
  "arrivedPieces" integer[] not null,
  constraint one_live_manifest_per_receipt exclude ("receiptId" with =)
    where (exit is null) deferrable
);
create index on "manifestItems" ("manifestId");
create index on "manifestItems" ("receiptId");

create table photos (
  id uuid primary key,
  revision integer not null,
  "receiptId" uuid not null references receipts,
  "originBranchId" uuid not null,
  "destinationBranchId" uuid,
  "remoteUrl" text not null,
  "imageHash" text not null,
  "takenAt" timestamptz not null,
  "uploadedAt" timestamptz not null
);
create index on photos ("receiptId");
`;
