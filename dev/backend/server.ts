import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { localDirectory, projectDirectory } from './paths';
import { runProgram, startService, type Service } from './processes';

/** The server's settings that differ between runs. Any other setting may be added. */
export interface ServerEnvironment extends NodeJS.Dict<string> {
  DATABASE_URL: string;
  REDIS_URL: string;
  LISTEN_ADDRESS: string;
  PUBLIC_URL: string;
  SMTP_URL: string;
  MEDIA_DIRECTORY: string;
}

export const serverBinaryPath = join(localDirectory, 'bin', 'belfry');
const sharedSettings = parseEnv(readFileSync(join(projectDirectory, 'dev/server.env'), 'utf8'));

/** Without a VCS stamp, the binary changes only when the server's source does. */
export function buildServer(): Promise<void> {
  return runProgram([
    'go',
    '-C',
    'server',
    'build',
    '-buildvcs=false',
    '-o',
    serverBinaryPath,
    './cmd/belfry',
  ]);
}

/** Runs a command of the server binary, such as `migrate`, to its end. */
export function runServerCommand(databaseUrl: string, commandArguments: string[]): Promise<void> {
  return runProgram([serverBinaryPath, ...commandArguments], { DATABASE_URL: databaseUrl });
}

export function startServer(environment: ServerEnvironment, logPath: string): Promise<Service> {
  return startService({
    command: [serverBinaryPath, 'serve'],
    environment: { ...sharedSettings, ...environment },
    logPath,
    isReady: () =>
      fetch(`http://${environment.LISTEN_ADDRESS}/health`).then(
        response => response.ok,
        () => false,
      ),
  });
}
