import type { FormImage } from '../../../domain/newsForm/NewsForm';
import type { Files } from '../../../platform/Files';
import type { NewsImage } from '../../../services/api/generated';

/** Gives a local image the URLs that a stored one has. */
export function resolveImage(files: Files, image: FormImage): NewsImage {
  if ('url' in image) {
    return image;
  }
  const url = files.getUri(image.fileName);
  return { ...image, url, thumbUrl: url, squareThumbUrl: url };
}
