import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getLinkKind, getWebHost } from '../../domain/links';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { useOpenExternally } from '../../hooks/useOpenExternally';
import type { ScreenProps } from '../../navigation/types';
import type { WebViewHandle } from '../../platform/PlatformComponents';
import { PageFailure } from './PageFailure';

export function BrowserScreen({ route: { params } }: ScreenProps<'Browser'>): ReactElement {
  const { t } = useTranslation();
  const { components, files, share } = useContainer().adapters;
  const insets = useSafeAreaInsets();
  const openExternally = useOpenExternally();
  const shareFile = useAction((name: string) => share.shareFile(name, 'application/pdf'));
  const webViewRef = useRef<WebViewHandle>(null);

  const isFile = 'fileName' in params;
  const [uri, setUri] = useState(isFile ? files.getUri(params.fileName) : params.url);
  const [page, setPage] = useState({ url: uri, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isAllowed = isFile || getLinkKind(uri) === 'web';
  const host = isFile ? undefined : (getWebHost(page.url) ?? undefined);
  const title = params.title ?? host ?? t('common.browser.title');

  function shouldLoad(url: string): boolean {
    const kind = getLinkKind(url);
    if (kind === 'phone' || kind === 'email') {
      void openExternally(url);
    }
    return kind === 'web';
  }

  function reloadPage(): void {
    setUri(page.url);
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={title}
        subtitle={host === title ? undefined : host}
        actions={
          <>
            {page.canGoBack && !hasFailed && (
              <IconButton
                icon="arrow-u-left-top"
                label={t('common.browser.previousPage')}
                onPress={() => webViewRef.current?.goBack()}
              />
            )}
            {isFile ? (
              <IconButton
                icon="share-variant-outline"
                label={t('common.share')}
                onPress={() => shareFile.run(params.fileName)}
              />
            ) : (
              <IconButton
                icon="open-in-new"
                label={t('common.browser.openExternally')}
                onPress={() => openExternally(page.url)}
              />
            )}
          </>
        }
      />
      {hasFailed || !isAllowed ? (
        <PageFailure onRetry={reloadPage} />
      ) : (
        // Android does not resize an edge-to-edge window. The iOS web view avoids the keyboard itself.
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={[styles.page, { marginBottom: insets.bottom }]}
        >
          <components.WebView
            ref={webViewRef}
            uri={uri}
            accessibilityLabel={title}
            shouldLoad={shouldLoad}
            onNavigate={setPage}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
          {progress < 1 && (
            <ProgressBar
              label={t('common.loading')}
              progress={Math.max(progress, 0.1)}
              style={styles.progress}
            />
          )}
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0, height: 4, borderRadius: 0 },
});
