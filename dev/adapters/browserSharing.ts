import type { Files } from '../../src/platform/Files';
import { getBaseName } from '../../src/platform/getBaseName';
import type { FileViewer, Links, Share } from '../../src/platform/Sharing';
import { createElement } from './createElement';
import { showSystemDialog } from './showSystemDialog';

/** Shows what a phone would pass to another app. Like there, the app does not wait for it. */
function showHandover(title: string, content: (Node | string)[]): Promise<void> {
  void showSystemDialog(title, content, ['Close']);
  return Promise.resolve();
}

function createLink(url: string): HTMLElement {
  return createElement('a', { href: url, target: '_blank', rel: 'noreferrer' }, url);
}

function createDownloadLink(files: Files, name: string): HTMLElement {
  const fileName = getBaseName(name);
  return createElement('a', { href: files.getUri(name), download: fileName }, fileName);
}

export function createBrowserShare(files: Files): Share {
  return {
    shareText: ({ message, url }) =>
      showHandover('Share', url ? [message, createLink(url)] : [message]),
    shareFile: name => showHandover('Share', [createDownloadLink(files, name)]),
  };
}

export function createBrowserFileViewer(files: Files): FileViewer {
  return {
    canWebViewRenderPdf: navigator.pdfViewerEnabled,
    open: name =>
      showHandover('Open in another app', [createDownloadLink(files, name)]).then(() => 'opened'),
  };
}

/**
 * The query parameter `link` launches the app with a deep link, and
 * `dispatchEvent(new CustomEvent('deeplink', { detail: url }))` delivers one while it runs.
 */
export const browserLinks: Links = {
  open: url => showHandover('Open in another app', [createLink(url)]).then(() => 'opened'),
  getInitialUrl: () => Promise.resolve(new URLSearchParams(location.search).get('link')),
  subscribe(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('deeplink', handleEvent);
    return () => window.removeEventListener('deeplink', handleEvent);
  },
};
