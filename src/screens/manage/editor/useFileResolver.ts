import { useStore } from 'zustand';

import type { FormAttachment, FormImage } from '../../../domain/newsForm/NewsForm';
import { useContainer } from '../../../hooks/useContainer';
import type { NewsImage } from '../../../services/api/generated';

interface FileResolver {
  /** A local image gets the URLs of its file on the phone. */
  resolveImage: (image: FormImage) => NewsImage;
  resolveAttachment: (attachment: FormAttachment) => FormAttachment;
}

/** The signed URLs in a draft expire, so a stored file takes those of the latest loaded item. */
export function useFileResolver(): FileResolver {
  const { adapters, manage } = useContainer();
  const items = Object.values(useStore(manage.news.list, state => state.items));

  return {
    resolveImage(image) {
      if ('fileName' in image) {
        const url = adapters.files.getUri(image.fileName);
        return { ...image, url, thumbUrl: url, squareThumbUrl: url };
      }
      const latest = items.flatMap(item => item.images).find(({ id }) => id === image.id);
      return { ...image, ...latest, description: image.description };
    },
    resolveAttachment(attachment) {
      const latest = items.flatMap(item => item.attachments).find(({ id }) => id === attachment.id);
      return { ...attachment, ...latest, name: attachment.name };
    },
  };
}
