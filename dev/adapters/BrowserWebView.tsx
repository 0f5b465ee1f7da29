import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { WebViewProps } from '../../src/platform/PlatformComponents';

/** An iframe hides its navigations, so this reports `uri` alone and can never go back. */
export function BrowserWebView({
  uri,
  accessibilityLabel,
  onNavigate,
  onProgress,
  onError,
}: WebViewProps): ReactElement {
  const reportError = useEffectEvent(onError);

  // An iframe fires no error event, so a request of our own detects an unreachable host.
  useEffect(() => {
    const controller = new AbortController();
    fetch(uri, { mode: 'no-cors', signal: controller.signal }).catch(() => {
      if (!controller.signal.aborted) {
        reportError();
      }
    });
    return () => controller.abort();
  }, [uri]);

  function handleLoad(): void {
    onNavigate({ url: uri, canGoBack: false });
    onProgress(1);
  }

  return (
    <iframe
      src={uri}
      title={accessibilityLabel}
      onLoad={handleLoad}
      style={{ flex: 1, width: '100%', border: 0, background: 'white', colorScheme: 'light' }}
    />
  );
}
