import { join } from 'node:path';
import type { Plugin, ViteDevServer } from 'vite';

import type { Inbox } from '../backend/inbox';
import { projectDirectory } from '../backend/paths';
import { inboxPath } from '../preview/inboxPath';

function createInboxPlugin(inbox: Inbox): Plugin {
  return {
    name: 'inbox',
    configureServer(server): void {
      server.middlewares.use(inboxPath, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(inbox.messages));
      });
    },
  };
}

/** Serves the browser preview with hot reloading, and the inbox's messages as JSON. */
export async function startPreviewServer(
  port: number,
  apiUrl: string,
  inbox: Inbox,
): Promise<ViteDevServer> {
  // Vite is an ES module that cannot be loaded with require.
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: join(projectDirectory, 'vite.config.mts'),
    logLevel: 'warn',
    clearScreen: false,
    define: { 'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl) },
    plugins: [createInboxPlugin(inbox)],
    server: { port },
  });
  return server.listen();
}
