import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import type { Database, Tables } from './Database';
import { migrations } from './migrations';

/** Connects, and brings the tables up to date. Replicas that start together take turns. */
export async function openDatabase(settings: Settings): Promise<{ db: Database; pool: pg.Pool }> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databaseConnections,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, despite its type
    onConnect: configureConnection,
  });
  pool.on('error', ignoreConnectionError);
  // graphile-worker warns on standard error unless the pool has this listener too.
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database at DATABASE_URL is not usable (${message || code}).`);
  }
  return { db, pool };
}

async function configureConnection(client: pg.ClientBase) {
  client.on('error', ignoreConnectionError);
  // A replica that disconnects silently in mid-transaction must not keep an account locked.
  // It is set by a statement because PgBouncer rejects it as a startup parameter.
  await client.query(`set idle_in_transaction_session_timeout = '60s'`);
}

/** A lost connection fails its query and leaves the pool. Unhandled, its event ends the process. */
function ignoreConnectionError() {}
