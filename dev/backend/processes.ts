import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { projectDirectory } from './paths';
import { waitUntil } from './waitUntil';

export interface Service {
  pid: number;
  /** Resolves with the end of the log when the process has ended, for whatever reason. */
  exited: Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServiceOptions {
  /** The program and its arguments. */
  command: [string, ...string[]];
  environment?: NodeJS.ProcessEnv;
  /** Receives the output, after any earlier content. */
  logPath: string;
  isReady: () => Promise<boolean>;
}

const logTailLineCount = 15;

/** Runs a program in the project's root to its end, and rejects with its output if it fails. */
export async function runProgram(
  [program, ...programArguments]: ServiceOptions['command'],
  environment?: NodeJS.ProcessEnv,
): Promise<void> {
  await promisify(execFile)(program, programArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...environment },
  });
}

/** Starts a long-running program that ends with this process, and resolves once it is ready. */
export async function startService(options: ServiceOptions): Promise<Service> {
  const [program, ...programArguments] = options.command;
  const logDescriptor = openSync(options.logPath, 'a');
  const child = spawn(program, programArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  await once(child, 'spawn');

  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);
  const exited = once(child, 'exit').then(() => {
    process.off('exit', terminateChild);
    return readFileSync(options.logPath, 'utf8').split('\n').slice(-logTailLineCount).join('\n');
  });

  await waitUntil(`${program} to start`, async () => {
    if (child.exitCode !== null) {
      throw new Error(`${program} exited with code ${child.exitCode}:\n${await exited}`);
    }
    return options.isReady();
  });
  return {
    pid: child.pid!,
    exited,
    async stop(signal): Promise<void> {
      child.kill(signal);
      await exited;
    },
  };
}
