import { once } from 'node:events';
import { join } from 'node:path';

import { startInbox } from './backend/inbox';
import { localDirectory } from './backend/paths';
import { isListening, loopbackHost } from './backend/ports';
import { startService, type Service } from './backend/processes';
import { buildServer, runServerCommand, startServer } from './backend/server';
import { seedDemo } from './demo/seedDemo';
import { markSeedComplete, prepareDatabase } from './runner/developmentDatabase';
import { checkPrerequisites } from './runner/prerequisites';
import { startPreviewServer } from './runner/previewServer';
import { printAddresses } from './runner/printAddresses';
import { loadSettings } from './runner/settings';
import { SetupError } from './runner/SetupError';

function startMetro(port: number): Promise<Service> {
  return startService({
    command: [
      'react-native',
      'start',
      '--no-interactive',
      '--host',
      loopbackHost,
      '--port',
      `${port}`,
    ],
    logPath: join(localDirectory, 'metro.log'),
    isReady: () => isListening(port),
  });
}

/** Starts all services, and rejects when one of them ends. */
async function runServices(): Promise<never> {
  const settings = loadSettings();
  const { environment } = settings;
  await checkPrerequisites(settings);

  console.log('Building the server…');
  await buildServer();
  const needsSeed = await prepareDatabase(environment, settings);
  await runServerCommand(environment.DATABASE_URL, ['migrate']);
  const inbox = await startInbox(settings.inboxPort);
  const services = [await startServer(environment, join(localDirectory, 'server.log'))];

  if (needsSeed) {
    console.log('Seeding the demo…');
    await seedDemo({ environment, inbox });
    await markSeedComplete(environment);
    inbox.clear();
  }

  await startPreviewServer(settings.previewPort, environment.PUBLIC_URL, inbox);
  if (settings.metroPort) {
    services.push(await startMetro(settings.metroPort));
  }
  printAddresses(settings);

  const logTail = await Promise.race(services.map(service => service.exited));
  throw new SetupError(`A service has stopped. Its log ends with:\n${logTail}`);
}

// The services end with this process.
Promise.race([runServices(), once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error instanceof SetupError ? error.message : error.stack);
    process.exit(1);
  },
);
