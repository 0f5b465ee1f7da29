import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { useOpenFile } from '../../hooks/useOpenFile';
import type { Attachment } from '../../services/api/generated';
import { formatFileSize } from '../../utils/formatFileSize';

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const { t, i18n } = useTranslation();
  const { news, toasts } = useContainer();
  const openFile = useOpenFile();
  const { name, url, size } = attachment;
  const isStored = useStore(news.files, files => files.findName(url) !== undefined);

  const open = useAction(async () => {
    try {
      const fileName = await news.files.getState().fetchFile({ url, sizeBytes: size });
      await openFile({ fileName, mimeType: 'application/pdf', title: name });
    } catch {
      toasts.getState().showError(t('news.attachment.failed'));
    }
  });

  const details = t(isStored ? 'news.attachment.storedDetails' : 'news.attachment.details', {
    size: formatFileSize(size, i18n.language),
  });

  return (
    <ListRow
      icon="file-pdf-box"
      tone="red"
      title={name}
      subtitle={open.isRunning && !isStored ? t('news.attachment.downloading') : details}
      onPress={open.run}
    />
  );
}
