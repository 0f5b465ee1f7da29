import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorState } from '../../components/ErrorState';
import { OfflineState } from '../../components/OfflineState';
import { ScreenContent } from '../../components/ScreenContent';
import { useContainer } from '../../hooks/useContainer';

/** Explains a page that did not load, and retries when the connection returns. */
export function PageFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { connectivity } = useContainer();
  const isConnected = useStore(connectivity, state => state.isConnected);
  const retryLoad = useEffectEvent(onRetry);

  useEffect(
    () =>
      connectivity.subscribe((state, previousState) => {
        if (state.isConnected && !previousState.isConnected) {
          retryLoad();
        }
      }),
    [connectivity],
  );

  return (
    <ScreenContent>
      {isConnected ? (
        <ErrorState
          title={t('common.browser.errorTitle')}
          message={t('common.browser.errorMessage')}
          onRetry={onRetry}
        />
      ) : (
        <OfflineState message={t('common.browser.offlineMessage')} onRetry={onRetry} />
      )}
    </ScreenContent>
  );
}
