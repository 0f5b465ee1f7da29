import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { hasStatus, toApiError } from '../services/api/ApiError';
import { useContainer } from './useContainer';

interface Action<Arguments extends unknown[]> {
  /** Ignored while a run is in progress. A failure shows a toast; an ended session opens sign-in. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/** The saving state of a button that calls the server. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toasts } = useContainer();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runOnce(args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...args);
    } catch (cause) {
      const error = toApiError(cause);
      if (hasStatus(error, 401)) {
        navigation.navigate('SignIn');
      } else if (error.kind !== 'cancelled') {
        toasts.getState().showError(getErrorMessage(t, error));
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(args), isRunning };
}
