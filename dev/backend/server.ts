import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { execa } from 'execa';

import { localDirectory, projectDirectory } from './paths';
import { waitUntil } from './waitUntil';

/** The server's settings that differ between runs. Any other setting may be added. */
export interface ServerEnvironment extends NodeJS.Dict<string> {
  DATABASE_URL: string;
  REDIS_URL: string;
  LISTEN_ADDRESS: string;
  PUBLIC_URL: string;
  SMTP_URL: string;
  MEDIA_DIRECTORY: string;
}

export interface ServerProcess {
  /** Resolves when the process has ended, for whatever reason. */
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const binaryPath = join(localDirectory, 'bin', 'belfry');
const sharedSettings = parseEnv(readFileSync(join(projectDirectory, 'dev/server.env'), 'utf8'));

function getProcessOptions(environment: NodeJS.ProcessEnv): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return { cwd: projectDirectory, env: { ...sharedSettings, ...environment } };
}

export async function buildServer(): Promise<void> {
  await execa('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/belfry'], {
    cwd: projectDirectory,
  });
}

/** Runs a command of the server binary, such as `migrate`, to its end. */
export async function runServerCommand(
  environment: Pick<ServerEnvironment, 'DATABASE_URL'>,
  commandArguments: string[],
): Promise<void> {
  await execa(binaryPath, commandArguments, getProcessOptions(environment));
}

async function isHealthy(listenAddress: string): Promise<boolean> {
  try {
    return (await fetch(`http://${listenAddress}/health`)).ok;
  } catch {
    return false;
  }
}

/** Starts `belfry serve`, appends its output to `logPath` and resolves once it answers. */
export async function startServer(
  environment: ServerEnvironment,
  logPath: string,
): Promise<ServerProcess> {
  const log = { file: logPath, append: true };
  const subprocess = execa(binaryPath, ['serve'], {
    ...getProcessOptions(environment),
    stdout: log,
    stderr: log,
    buffer: false,
    reject: false,
  });
  await waitUntil(`the server on ${environment.LISTEN_ADDRESS}`, () => {
    if (subprocess.exitCode !== null) {
      const lastLines = readFileSync(logPath, 'utf8').split('\n').slice(-10).join('\n');
      throw new Error(`The server exited with code ${subprocess.exitCode}:\n${lastLines}`);
    }
    return isHealthy(environment.LISTEN_ADDRESS);
  });
  return {
    exited: subprocess,
    async stop(signal = 'SIGTERM'): Promise<void> {
      subprocess.kill(signal);
      await subprocess;
    },
  };
}
