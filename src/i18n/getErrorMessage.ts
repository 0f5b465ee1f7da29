import type { TFunction } from 'i18next';

import type { ApiError } from '../services/api/ApiError';

/** What happened, in the resident's words. */
export function getErrorMessage(t: TFunction, error: ApiError): string {
  return error.kind === 'rejected' ? error.message : t('status.unavailable');
}
