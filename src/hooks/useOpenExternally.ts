import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinkKind } from '../domain/links';
import { useContainer } from './useContainer';

/** Hands a web, phone or e-mail URL to another app. Any other URL, or no such app, gets a toast. */
export function useOpenExternally(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { adapters, toasts } = useContainer();

  return useCallback(
    async url => {
      if (!getLinkKind(url) || (await adapters.links.open(url)) === 'unavailable') {
        toasts.getState().showError(t('common.browser.cannotOpen'));
      }
    },
    [adapters, t, toasts],
  );
}
