import type { Page } from 'playwright/test';

export interface Transfer {
  url: string;
  /** Chromium's resource type: `Image` for a picture that is shown. */
  type?: string;
  /** The size of the body on the wire: compressed, and zero for a 304. */
  bodyBytes: number;
}

/** Records the responses that cross the network. Playwright's own events report a 304 as a 200. */
export async function recordTransfers(page: Page, apiUrl: string): Promise<() => Transfer[]> {
  const session = await page.context().newCDPSession(page);
  const requestsById = new Map<string, Omit<Transfer, 'bodyBytes'>>();
  const sizesById = new Map<string, number>();

  session.on('Network.requestWillBeSent', ({ requestId, request, type }) =>
    requestsById.set(requestId, { url: request.url, type }),
  );
  session.on('Network.responseReceivedExtraInfo', ({ requestId, statusCode, headers }) =>
    sizesById.set(requestId, statusCode === 200 ? Number(headers['Content-Length']) : 0),
  );
  await session.send('Network.enable');

  return () =>
    [...sizesById]
      .map(([requestId, bodyBytes]) => ({ url: '', ...requestsById.get(requestId), bodyBytes }))
      .filter(({ url }) => url.startsWith(apiUrl));
}

export function sumBodyBytes(transfers: Transfer[]): number {
  return transfers.reduce((sum, { bodyBytes }) => sum + bodyBytes, 0);
}
