import type { Page, Route, WebSocketRoute } from 'playwright/test';

const abortRequest = (route: Route): Promise<void> => route.abort('internetdisconnected');

/**
 * The link between one page and the server. Playwright's offline mode would also block the
 * preview, which stands in for the installed app and must stay loadable.
 */
export class ApiConnection {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Must be called before the page loads. */
  async interceptSockets(): Promise<void> {
    await this.page.routeWebSocket(/\/socket\.io\//, async socket => {
      if (this.isOffline) {
        await socket.close();
      } else {
        this.sockets.push(socket, socket.connectToServer());
      }
    });
  }

  async disconnect(): Promise<void> {
    this.isOffline = true;
    await this.page.route(`${this.apiUrl}/**`, abortRequest);
    await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
    await this.page.evaluate(() => dispatchEvent(new Event('offline')));
  }

  async connect(): Promise<void> {
    this.isOffline = false;
    await this.page.unroute(`${this.apiUrl}/**`, abortRequest);
    await this.page.evaluate(() => dispatchEvent(new Event('online')));
  }
}
