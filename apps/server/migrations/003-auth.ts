export const AUTH_TABLES = `
-- The part of a user that is never synchronized.
create table accounts (
  "userId" uuid primary key references users deferrable initially deferred,
  "passwordHash" text not null,
  "lastSyncedAt" timestamptz
);

create table "formerAssignments" (
  "userId" uuid not null references users,
  role text not null,
  "branchId" uuid not null references branches,
  "endedAt" timestamptz not null
);
create index on "formerAssignments" ("userId");

create table sessions (
  "keyHash" text primary key,
  "userId" uuid not null references users,
  "usedRefreshHash" text,
  "expiresAt" timestamptz not null,
  "isRevoked" boolean not null
);
create index on sessions ("userId");

create table "tokenPairs" (
  "accessHash" text primary key,
  "accessExpiresAt" timestamptz not null,
  "refreshHash" text not null,
  "parentRefreshHash" text,
  "sessionKeyHash" text not null references sessions on delete cascade
);
create index on "tokenPairs" ("sessionKeyHash");

create table "signInAttempts" (
  "keyHash" text primary key,
  "attemptCount" integer not null,
  "expiresAt" timestamptz not null
);
create index on "signInAttempts" ("expiresAt");
`;
