import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnlargeIcon } from '../../../components/EnlargeIcon';
import { Gallery } from '../../../components/Gallery';
import { Picture } from '../../../components/Picture';
import { Touchable } from '../../../components/Touchable';
import { useCachedUri } from '../../../hooks/useCachedUri';
import { useContainer } from '../../../hooks/useContainer';
import type { Media } from '../../../services/api/generated';
import { getMediaAspectRatio } from './getMediaAspectRatio';

/** Shows the thumbnail that the feed has loaded. The full picture loads on a tap. */
export function PostPhoto({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const thumbnailUri = useCachedUri(useContainer().board.thumbnails, media.thumbUrl);
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <>
      <Touchable aria-label={t('post.media.enlarge')} onPress={() => setIsEnlarged(true)}>
        <Picture uri={thumbnailUri} aspectRatio={getMediaAspectRatio(media)} />
        <EnlargeIcon />
      </Touchable>
      {isEnlarged && (
        <Gallery
          images={[{ uri: media.url, fallbackUri: thumbnailUri }]}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
