import { sql, type Generated, type Kysely, type RawBuilder } from 'kysely';

export interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    created_at: Generated<Date>;
    /** The totals of its files that are not discarded, so an upload counts in full from its start. */
    used_bytes: Generated<number>;
    file_count: Generated<number>;
    erasure_at: Date | null;
  };
  /** Only the random id stays, so that a deleted account can be told from one that was lost. */
  deleted_accounts: { id: string; deleted_at: Generated<Date>; purged: Generated<boolean> };
  devices: {
    id: Generated<string>;
    account_id: string;
    name: string;
    state: Generated<'active' | 'refused' | 'signed-out'>;
    /** Of the newest refresh token that has been used. */
    refresh_generation: Generated<number>;
    refresh_hash: string | null;
    last_seen_at: Generated<Date>;
  };
  slots: {
    account_id: string;
    /** `password`, `recovery`, or a device's id. */
    name: string;
    proof_hash: string;
    wrapped_root: string;
    sealed_code: string | null;
  };
  /** A row is written before its bytes and deleted after them, so no byte is unaccounted for. */
  files: {
    /** Also the upload's id and the file's ETag. */
    id: string;
    account_id: string;
    path: string;
    size: number;
    state: Generated<'unfinished' | 'stored' | 'discarded'>;
    /** How many bytes are durable. */
    received: Generated<number>;
    /** What the storage needs in order to go on from there. */
    receipts: Generated<string[]>;
    touched_at: Generated<Date>;
  };
  counters: { key: string; count: number; started_at: Generated<Date> };
}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

/** By the database's clock, which all replicas share. */
export const ago = (amount: number, unit: 'minutes' | 'hours' | 'days'): RawBuilder<Date> =>
  sql`now() - ${amount} * ${`1 ${unit}`}::interval`;
