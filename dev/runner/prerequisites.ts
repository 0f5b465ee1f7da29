import { isListening } from '../backend/ports';
import { listDatabaseNames } from '../backend/postgres';
import { runProgram } from '../backend/processes';
import type { Settings } from './settings';
import { SetupError } from './SetupError';

const defaultRedisPort = 6379;

async function checkProgram(name: string, program: string, versionArgument: string): Promise<void> {
  try {
    await runProgram([program, versionArgument]);
  } catch {
    throw new SetupError(`${name} is missing: install it so that \`${program}\` is on your PATH.`);
  }
}

async function checkPostgres(databaseUrl: string): Promise<void> {
  try {
    await listDatabaseNames(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `PostgreSQL is not reachable (${message || code}): start it and let your user in, or set DATABASE_URL in .env.`,
    );
  }
}

async function checkRedis(redisUrl: string): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl);
  if (!(await isListening(Number(port || defaultRedisPort), hostname))) {
    throw new SetupError(`Redis is not running on ${host}: start it, or set REDIS_URL in .env.`);
  }
}

async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  if (await isListening(port)) {
    throw new SetupError(`Port ${port} is in use: free it, or set ${variableName} in .env.`);
  }
}

/** Throws a `SetupError` that names the first missing prerequisite. */
export async function checkPrerequisites(settings: Settings): Promise<void> {
  await checkProgram('Go', 'go', 'version');
  await checkProgram('ffmpeg', 'ffmpeg', '-version');
  await checkPostgres(settings.environment.DATABASE_URL);
  await checkRedis(settings.environment.REDIS_URL);
  await checkPortIsFree(settings.serverPort, 'LISTEN_ADDRESS');
  await checkPortIsFree(settings.inboxPort, 'SMTP_URL');
  await checkPortIsFree(settings.previewPort, 'PREVIEW_PORT');
  if (settings.metroPort) {
    await checkPortIsFree(settings.metroPort, 'METRO_PORT');
  }
}
