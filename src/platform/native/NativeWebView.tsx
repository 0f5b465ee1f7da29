import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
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
  const hasHistory = useRef(false);
  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }), []);

  // Android's back button returns through the page history before it closes the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (hasHistory.current) {
          webView.current?.goBack();
        }
        return hasHistory.current;
      });
      return () => subscription.remove();
    }, []),
  );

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
      onNavigationStateChange={({ url, canGoBack }) => {
        hasHistory.current = canGoBack;
        onNavigate({ url, canGoBack });
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
