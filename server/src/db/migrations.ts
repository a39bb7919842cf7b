import { sql, type Migration } from 'kysely';

const migration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Applied in order of name. One that has been released is never edited. */
export const migrations: Record<string, Migration> = {
  '001-accounts-and-files': migration(`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now(),
      used_bytes bigint not null default 0 check (used_bytes >= 0),
      file_count integer not null default 0,
      erasure_at timestamptz
    );
    create index on accounts (erasure_at) where erasure_at is not null;

    create table deleted_accounts (
      id uuid primary key,
      deleted_at timestamptz not null default now(),
      purged boolean not null default false
    );
    create index on deleted_accounts (deleted_at) where not purged;

    create table devices (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      name text not null,
      state text not null default 'active' check (state in ('active', 'refused', 'signed-out')),
      refresh_generation integer not null default 0,
      refresh_hash text,
      last_seen_at timestamptz not null default now()
    );
    create index on devices (account_id);

    create table slots (
      account_id uuid not null references accounts on delete cascade,
      name text not null,
      proof_hash text not null,
      wrapped_root text not null,
      sealed_code text check ((sealed_code is not null) = (name = 'recovery')),
      primary key (account_id, name)
    );

    create table files (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      path text collate "C" not null,
      size bigint not null,
      state text not null default 'unfinished' check (state in ('unfinished', 'stored', 'discarded')),
      received bigint not null default 0 check (received between 0 and size),
      receipts text[] not null default '{}',
      touched_at timestamptz not null default now()
    );
    create unique index on files (path) where state = 'stored';
    create index on files (account_id, path);
    create index on files (touched_at) where state <> 'stored';

    create table counters (
      key text primary key,
      count integer not null,
      started_at timestamptz not null default now()
    );
  `),
};
