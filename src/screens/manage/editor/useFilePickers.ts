import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMediaLimit } from '../../../config/mediaLimits';
import type { FormAttachment, FormImage, LocalFile } from '../../../domain/newsForm/NewsForm';
import { useContainer } from '../../../hooks/useContainer';
import type {
  MediaPickResult,
  PickedFile,
  PickedImage,
  PickResult,
} from '../../../platform/Pickers';
import { zAttachmentInput } from '../../../services/api/generated/zod.gen';

const MEBIBYTE = 1024 * 1024;

export type ImageSource = 'takePhoto' | 'pickImage';

interface FilePickers {
  /** Each resolves to undefined after a cancellation, or with a `problem`. */
  pickImage: (source: ImageSource) => Promise<FormImage | undefined>;
  pickAttachment: () => Promise<FormAttachment | undefined>;
  problem: { message: string; needsPermission?: boolean } | undefined;
}

export function useFilePickers(): FilePickers {
  const { t } = useTranslation();
  const { adapters, manage } = useContainer();
  const [problem, setProblem] = useState<FilePickers['problem']>();

  async function importPick(
    result: MediaPickResult<PickedImage> | PickResult<PickedFile>,
    extension: 'jpg' | 'pdf',
    maxBytes: number,
  ): Promise<LocalFile | undefined> {
    setProblem(undefined);
    if (result.status === 'denied') {
      setProblem({ message: t('newsEditor.files.denied'), needsPermission: true });
    } else if (result.status === 'unavailable') {
      setProblem({ message: t('newsEditor.files.unavailable') });
    } else if (result.status === 'picked' && result.file.sizeBytes > maxBytes) {
      setProblem({ message: t('newsEditor.files.tooLarge', { megabytes: maxBytes / MEBIBYTE }) });
    } else if (result.status === 'picked') {
      try {
        return await manage.news.drafts.getState().importFile(result.file, extension);
      } catch {
        setProblem({ message: t('status.storageFailed') });
      }
    }
    return undefined;
  }

  return {
    problem,
    async pickImage(source) {
      const result = await adapters.mediaPicker[source]();
      const localFile = await importPick(result, 'jpg', getMediaLimit('imageBytes'));
      if (!localFile || result.status !== 'picked') {
        return undefined;
      }
      const { width, height } = result.file;
      return { ...localFile, width, height, description: '' };
    },
    async pickAttachment() {
      const result = await adapters.documentPicker.pickDocument(['pdf']);
      const localFile = await importPick(result, 'pdf', getMediaLimit('attachmentBytes'));
      if (!localFile || result.status !== 'picked') {
        return undefined;
      }
      const { fileName, sizeBytes } = result.file;
      const maxLength = zAttachmentInput.shape.name.maxLength ?? undefined;
      const name = [...fileName.replace(/\.pdf$/i, '')].slice(0, maxLength).join('');
      return { ...localFile, name, size: sizeBytes };
    },
  };
}
