import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

// For a URL without host and user, psql and the server use the local socket and the current
// user. node-postgres would use TCP, where most installations ask for a password.
const socketDirectories = ['/var/run/postgresql', '/tmp'];
defaults.host = socketDirectories.find(existsSync);
defaults.user = userInfo().username;

async function withConnection<Result>(
  databaseUrl: string,
  action: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  return action(client).finally(() => client.end());
}

/** Runs one statement on a connection of its own and returns the rows. */
export function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  return withConnection(
    databaseUrl,
    async client => (await client.query<Row>(statement, parameters)).rows,
  );
}

/** Runs `action` while no other process holds the lock `name`. The lock ends with the connection. */
export function withAdvisoryLock(
  databaseUrl: string,
  name: string,
  action: () => Promise<void>,
): Promise<void> {
  return withConnection(databaseUrl, async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    await action();
  });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

/** The URL of the `postgres` database on the same server, which exists in every installation. */
function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

/** Lists the databases on the server of `databaseUrl`, whose own database need not exist. */
export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const rows = await runSql<{ datname: string }>(
    getMaintenanceUrl(databaseUrl),
    'SELECT datname FROM pg_database',
  );
  return rows.map(row => row.datname);
}

export async function databaseExists(databaseUrl: string): Promise<boolean> {
  return (await listDatabaseNames(databaseUrl)).includes(getDatabaseName(databaseUrl));
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runSql(
    getMaintenanceUrl(databaseUrl),
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

/** Fails while another client is connected to the database. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runSql(getMaintenanceUrl(databaseUrl), `DROP DATABASE IF EXISTS ${name}`);
}
