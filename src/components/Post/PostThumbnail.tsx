import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCachedUri } from '../../hooks/useCachedUri';
import { useContainer } from '../../hooks/useContainer';
import type { Media } from '../../services/api/generated';
import { Picture } from '../Picture';
import { findVideoNotice } from './findVideoNotice';
import { VideoLabel } from './VideoLabel';

export const THUMBNAIL_ASPECT_RATIO = 2;

/** The wide picture of a card, from the phone's copy where there is one. */
export function PostThumbnail({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const uri = useCachedUri(useContainer().board.thumbnails, media.thumbUrl);
  const notice = findVideoNotice(media);
  return (
    <View>
      <Picture uri={uri} aspectRatio={THUMBNAIL_ASPECT_RATIO} />
      {media.type === 'video' && (
        <VideoLabel icon={notice?.icon ?? 'play'} text={t(notice?.textKey ?? 'post.media.video')} />
      )}
    </View>
  );
}
