import type { Page } from 'playwright/test';

export interface Transfer {
  url: string;
  /** The size of the body on the wire: compressed, and zero for a 304. */
  bodyBytes: number;
}

/** Records the responses that cross the network. Playwright's own events report a 304 as a 200. */
export async function recordTransfers(page: Page, apiUrl: string): Promise<() => Transfer[]> {
  const session = await page.context().newCDPSession(page);
  const urlsById = new Map<string, string>();
  const sizesById = new Map<string, number>();

  session.on('Network.requestWillBeSent', ({ requestId, request }) =>
    urlsById.set(requestId, request.url),
  );
  session.on('Network.responseReceivedExtraInfo', ({ requestId, statusCode, headers }) =>
    sizesById.set(requestId, statusCode === 200 ? Number(headers['Content-Length']) : 0),
  );
  await session.send('Network.enable');

  return () =>
    [...sizesById]
      .map(([requestId, bodyBytes]) => ({ url: urlsById.get(requestId) ?? '', bodyBytes }))
      .filter(({ url }) => url.startsWith(apiUrl));
}

export function sumBodyBytes(transfers: Transfer[]): number {
  return transfers.reduce((sum, { bodyBytes }) => sum + bodyBytes, 0);
}
