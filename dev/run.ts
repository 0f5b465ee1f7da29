import { once } from 'node:events';
import { join } from 'node:path';
import { execa } from 'execa';

import { startInbox } from './backend/inbox';
import { localDirectory, projectDirectory } from './backend/paths';
import { loopbackHost } from './backend/ports';
import { buildServer, runServerCommand, startServer } from './backend/server';
import { seedDemo } from './demo/seedDemo';
import { markSeedComplete, prepareDatabase } from './runner/developmentDatabase';
import { checkPrerequisites } from './runner/prerequisites';
import { startPreviewServer } from './runner/previewServer';
import { printAddresses } from './runner/printAddresses';
import { loadSettings } from './runner/settings';
import { SetupError } from './runner/SetupError';

const serverLogPath = join(localDirectory, 'server.log');

async function runMetro(port: number): Promise<never> {
  const { all } = await execa(
    'react-native',
    ['start', '--no-interactive', '--host', loopbackHost, '--port', String(port)],
    { cwd: projectDirectory, preferLocal: true, all: true, reject: false },
  );
  throw new SetupError(`Metro has stopped:\n${all}`);
}

/** Starts all services, and rejects when one of them fails. */
async function runServices(): Promise<void> {
  const settings = loadSettings();
  const { environment } = settings;
  await checkPrerequisites(settings);

  console.log('Building the server…');
  await buildServer();
  const needsSeed = await prepareDatabase(environment, settings.shouldReset);
  await runServerCommand(environment, ['migrate']);
  const inbox = await startInbox(settings.inboxPort);
  const server = await startServer(environment, serverLogPath);

  if (needsSeed) {
    console.log('Seeding the demo…');
    await seedDemo({ environment, inbox });
    await markSeedComplete(environment);
    inbox.clear();
  }

  await startPreviewServer(settings.previewPort, environment.PUBLIC_URL, inbox);
  printAddresses(settings, serverLogPath);
  await Promise.race([
    server.exited,
    ...(settings.metroPort ? [runMetro(settings.metroPort)] : []),
  ]);
  throw new SetupError(`The server has stopped; see ${serverLogPath}.`);
}

// execa terminates its child processes when this process exits.
Promise.race([runServices(), once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
