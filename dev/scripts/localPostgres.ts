import { userInfo } from 'node:os';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DUPLICATE_DATABASE = '42P04';

/** Runs one statement on a connection of its own. */
export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect();
  const { rows } = await client.query<Row>(text, values).finally(() => client.end());
  return rows;
}

/** Debian's socket, Homebrew's and TCP, as the user or as postgres. pg adds PGPORT and PGPASSWORD. */
function usualAddresses() {
  const { PGHOST, PGUSER, PGDATABASE = 'postgres' } = process.env as NodeJS.Dict<string>;
  const hosts = PGHOST ? [PGHOST] : ['/var/run/postgresql', '/tmp', '127.0.0.1'];
  const users = PGUSER ? [PGUSER] : [userInfo().username, 'postgres'];
  return users.flatMap((user) =>
    hosts.map(
      (host) => `postgresql:///${PGDATABASE}?${new URLSearchParams({ host, user }).toString()}`,
    ),
  );
}

/** An address on the PostgreSQL that development and tests use, as a role that creates databases. */
export async function findPostgres(): Promise<string> {
  const { DATABASE_URL } = process.env as NodeJS.Dict<string>;
  const mayCreate = 'select from pg_roles where rolname = user and (rolcreatedb or rolsuper)';
  let refusal: string | undefined;
  for (const url of DATABASE_URL ? [DATABASE_URL] : usualAddresses()) {
    try {
      if ((await query(url, mayCreate)).length > 0) return url;
      refusal ??= 'that role may not create databases';
    } catch (error) {
      const { syscall, code, message } = error as NodeJS.ErrnoException;
      if (!syscall && code !== 'ECONNREFUSED') refusal ??= message;
    }
  }
  if (DATABASE_URL)
    throw new Error(
      `Check DATABASE_URL, whose PostgreSQL cannot be used (${refusal ?? 'no answer'}).`,
    );
  throw new Error(
    refusal
      ? `PostgreSQL refused (${refusal}): run \`sudo -u postgres createuser --createdb ${userInfo().username}\`, or set DATABASE_URL.`
      : 'PostgreSQL is not running here: start it (`sudo service postgresql start`, or `brew services start postgresql`), or set DATABASE_URL.',
  );
}

/** The address of the database `name` on that PostgreSQL, which is created if it is missing. */
export async function ensureDatabase(name: string): Promise<string> {
  const server = await findPostgres();
  await query(server, `create database ${pg.escapeIdentifier(name)}`).catch(
    (error: pg.DatabaseError) => {
      if (error.code !== DUPLICATE_DATABASE && error.code !== UNIQUE_VIOLATION) throw error;
    },
  );
  const url = new URL(server);
  url.pathname = `/${name}`;
  return url.href;
}
