import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'https://belfry.example.org';

export interface ReceivedRequest {
  /** The method and path, such as `GET /news`. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the FormData of an upload. */
  body: unknown;
  config: InternalAxiosRequestConfig;
}

/** A reply that is not a plain 200 with JSON. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly contentType = 'application/json',
  ) {}
}

export function buildErrorReply(
  status: number,
  code = 'error',
  message = 'Refused.',
  fields?: object,
) {
  return new Reply(status, { code, message, fields });
}

/** A JSON body, a `Reply`, or a function of the request that returns or resolves to either. */
type Handler = object | ((request: ReceivedRequest) => unknown);

export type HttpServer = ReturnType<typeof createHttpServer>;

/** An in-memory HTTP server. It serves what a test gives it and holds no rules. */
export function createHttpServer() {
  const handlers = new Map<string, Handler>();
  const requests: ReceivedRequest[] = [];
  let isReachable = true;

  async function getReply(request: ReceivedRequest): Promise<Reply> {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request.config);
    }
    const handler = handlers.get(request.route) ?? buildErrorReply(404, 'not_found', 'Not found.');
    const result: unknown = await (typeof handler === 'function' ? handler(request) : handler);
    return result instanceof Reply ? result : new Reply(result === undefined ? 204 : 200, result);
  }

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const { status, body, contentType } = await Promise.race([
      getReply(request),
      rejectOnAbort(config),
    ]);
    const data = contentType === 'application/json' ? JSON.stringify(body) : body;
    const response = {
      status,
      statusText: '',
      data,
      headers: { 'content-type': contentType },
      config,
    };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    adapter,
    /** Serves `route`, such as `GET /news`, replacing an earlier handler. Others answer 404. */
    on: (route: string, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: string) => requests.filter(request => request.route === route),
    setReachable: (value: boolean) => void (isReachable = value),
  };
}

function parseRequest(config: InternalAxiosRequestConfig): ReceivedRequest {
  const [path, search = ''] = (config.url ?? '').replace(API_URL, '').split('?');
  const pairs = search.split('&').filter(Boolean);
  return {
    route: `${config.method?.toUpperCase()} ${path}`,
    query: Object.fromEntries(pairs.map(pair => pair.split('=').map(decodeURIComponent))),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    config,
  };
}

function rejectOnAbort(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) => {
    config.signal?.addEventListener?.('abort', () =>
      reject(new AxiosError('Aborted', AxiosError.ERR_CANCELED, config)),
    );
  });
}
