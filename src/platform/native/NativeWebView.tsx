import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../PlatformComponents';

export function NativeWebView({
  ref,
  uri,
  accessibilityLabel,
  shouldLoad,
  onNavigate,
  onProgress,
  onError,
}: WebViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }), []);

  return (
    <WebView
      ref={webView}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      allowingReadAccessToURL={uri.startsWith('file:') ? uri : undefined}
      // The library would hand every URL outside this list to other apps, unasked.
      originWhitelist={['*']}
      // Sends target="_blank" links through the same check.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        // Android's synchronous request omits isTopFrame.
        url === uri || isTopFrame === false || shouldLoad(url)
      }
      onNavigationStateChange={({ url, canGoBack }) => onNavigate({ url, canGoBack })}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
