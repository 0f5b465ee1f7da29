import { useState, type ReactElement } from 'react';

import { Gallery } from '../../components/Gallery';
import { useContainer } from '../../hooks/useContainer';
import type { NewsImage } from '../../services/api/generated';

interface NewsGalleryProps {
  images: NewsImage[];
  initialIndex: number;
  onClose: () => void;
}

export function NewsGallery({ images, ...props }: NewsGalleryProps): ReactElement {
  const { news } = useContainer();
  // Resolved once, because a source that changes while the gallery is open would flash.
  const [galleryImages] = useState(() => {
    const { resolveUri } = news.files.getState();
    return images.map(({ url, thumbUrl, description }) => ({
      uri: resolveUri(url),
      fallbackUri: resolveUri(thumbUrl),
      description,
    }));
  });

  return <Gallery images={galleryImages} {...props} />;
}
