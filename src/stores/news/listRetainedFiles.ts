import type { NewsItem } from '../../services/api/generated';
import type { RetainedFile } from '../createFileCache';

const MAX_PREFETCHED_ATTACHMENT_BYTES = 5 * 1024 * 1024;

/**
 * The files of the offline news, most important first: those of saved items, then pictures from
 * new to old, then attachments. A metered network gets only the sizes that the article shows.
 */
export function listRetainedFiles(
  savedItems: NewsItem[],
  recentItems: NewsItem[],
  isMetered: boolean,
): RetainedFile[] {
  function listFiles(items: NewsItem[]): RetainedFile[] {
    const images = items.flatMap(item => item.images);
    const attachments = items.flatMap(item => item.attachments);
    return [
      ...images.flatMap(image => [
        { url: image.squareThumbUrl, shouldDownload: true },
        { url: image.thumbUrl, shouldDownload: true },
      ]),
      ...images.map(image => ({ url: image.url, shouldDownload: !isMetered })),
      ...attachments.map(({ url, size }) => ({
        url,
        sizeBytes: size,
        shouldDownload: !isMetered && size <= MAX_PREFETCHED_ATTACHMENT_BYTES,
      })),
    ];
  }

  return [
    ...listFiles(savedItems),
    ...listFiles(recentItems.filter(item => !savedItems.includes(item))),
  ];
}
