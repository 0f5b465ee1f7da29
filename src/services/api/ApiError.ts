import { isAxiosError, isCancel } from 'axios';

import { zError } from './generated/zod.gen';

export type ApiError =
  /** The server answered with an error. `message` and `fields` are written for the resident. */
  | {
      kind: 'rejected';
      status: number;
      code: string;
      message: string;
      fields: Record<string, string>;
    }
  /** No usable answer: no connection, a timeout, a proxy's error page or a captive portal. */
  | { kind: 'unavailable' }
  | { kind: 'cancelled' };

/** Classifies whatever a call of the API client has thrown. */
export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) {
    return { kind: 'cancelled' };
  }
  const response = isAxiosError(error) ? error.response : undefined;
  const body = zError.safeParse(response?.data).data;
  if (!response || !body) {
    return { kind: 'unavailable' };
  }
  const { code, message, fields = {} } = body;
  return { kind: 'rejected', status: response.status, code, message, fields };
}

export function hasStatus(error: ApiError | undefined, status: number): boolean {
  return error?.kind === 'rejected' && error.status === status;
}

/** Whether the same request may succeed later, without any change to it. */
export function isTemporary(error: ApiError): boolean {
  return error.kind !== 'rejected' || error.status >= 500 || error.status === 429;
}
