import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useContainer } from './useContainer';

interface StoredDocument {
  /** A name of the `files` adapter. */
  fileName: string;
  mimeType: string;
  title: string;
}

/** Opens a PDF in the in-app browser where that renders it, and any other file in a system app. */
export function useOpenFile(): (document: StoredDocument) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, toasts } = useContainer();

  return async ({ fileName, mimeType, title }) => {
    if (mimeType === 'application/pdf' && adapters.fileViewer.canWebViewRenderPdf) {
      navigation.navigate('Browser', { fileName, title });
    } else if ((await adapters.fileViewer.open(fileName, mimeType)) === 'unavailable') {
      toasts.getState().showError(t('common.browser.cannotOpen'));
    }
  };
}
