import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '../../../components/Picture';
import { findVideoNotice } from '../../../components/Post/findVideoNotice';
import { VideoLabel } from '../../../components/Post/VideoLabel';
import { Touchable } from '../../../components/Touchable';
import { useCachedUri } from '../../../hooks/useCachedUri';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Media } from '../../../services/api/generated';
import { getMediaAspectRatio } from './getMediaAspectRatio';

const OFFLINE_NOTICE = { icon: 'cloud-off-outline', textKey: 'post.media.offline' } as const;

/** Loads nothing but the thumbnail until the resident starts the video. */
export function PostVideo({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const { adapters, board } = useContainer();
  const isOnline = useIsOnline();
  const posterUri = useCachedUri(board.thumbnails, media.thumbUrl);
  const [playback, setPlayback] = useState<'stopped' | 'playing' | 'failed'>('stopped');
  const { Video } = adapters.components;
  const aspectRatio = getMediaAspectRatio(media);
  // A screen that is covered stays mounted, and its video must not play on.
  useFocusEffect(useCallback(() => () => setPlayback('stopped'), []));

  if (playback === 'playing') {
    return (
      <Video
        uri={media.url}
        posterUri={posterUri}
        accessibilityLabel={t('post.media.video')}
        style={{ width: '100%', aspectRatio }}
        onError={() => setPlayback('failed')}
      />
    );
  }

  const poster = <Picture uri={posterUri} aspectRatio={aspectRatio} />;
  const notice = isOnline ? findVideoNotice(media) : OFFLINE_NOTICE;
  if (notice) {
    return (
      <View>
        {poster}
        <VideoLabel icon={notice.icon} text={t(notice.textKey)} />
      </View>
    );
  }
  const hasFailed = playback === 'failed';
  return (
    <Touchable onPress={() => setPlayback('playing')}>
      {poster}
      <VideoLabel
        icon={hasFailed ? 'refresh' : 'play'}
        text={t(hasFailed ? 'post.media.failed' : 'post.media.play')}
      />
    </Touchable>
  );
}
