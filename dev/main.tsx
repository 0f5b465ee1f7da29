import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createContainer } from '../src/container';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { DesktopPage } from './preview/DesktopPage';
import type { PreviewOptions } from './preview/PreviewOptions';

const minimumDesktopWidth = 920;

const root = createRoot(document.getElementById('root')!);
const isFramed = window.parent !== window;

async function renderApp({ apiUrl, simulatesPhone }: PreviewOptions): Promise<void> {
  document.documentElement.classList.toggle('simulated-phone', simulatesPhone);
  const container = createContainer(await createBrowserAdapters({ apiUrl }), { apiUrl });
  void container.start();
  root.render(<App container={container} />);
}

if (!isFramed && window.innerWidth >= minimumDesktopWidth) {
  document.getElementById('splash')?.remove();
  root.render(<DesktopPage />);
} else {
  void renderApp(
    window.previewOptions ?? {
      apiUrl: String(import.meta.env.VITE_API_URL),
      simulatesPhone: isFramed,
    },
  );
}
