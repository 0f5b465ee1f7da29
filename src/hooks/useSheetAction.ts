import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { hasStatus, toApiError } from '../services/api/ApiError';

interface SheetAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
  error?: string;
}

/** Like `useAction`, but returns the failure's message, because a sheet covers toasts. */
export function useSheetAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): SheetAction<Arguments> {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const action = useAction(async (...args: Arguments) => {
    setError(undefined);
    await perform(...args).catch((cause: unknown) => {
      const failure = toApiError(cause);
      if (hasStatus(failure, 401)) {
        // `useAction` opens sign-in.
        throw cause;
      }
      setError(getErrorMessage(t, failure));
    });
  });
  return { ...action, error };
}
