import type { ApiError } from '../../../services/api/ApiError';

export function isEncodingError(error: ApiError): boolean {
  return error.kind === 'rejected' && error.code === 'invalid_encoding';
}
