import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/IconCircle';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DraftMedia } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import { createStyles, spacing } from '../../theme';

const ASPECT_RATIO = 3 / 2;

/** Shows the whole picture, since the resident is checking what they are about to publish. */
export function MediaPreview({ media }: { media: DraftMedia }): ReactElement {
  const { t } = useTranslation();
  const uri = useContainer().adapters.files.getUri(media.fileName);
  return media.type === 'video' ? (
    <VideoPreview uri={uri} />
  ) : (
    <Picture
      uri={uri}
      aspectRatio={ASPECT_RATIO}
      resizeMode="contain"
      description={t('compose.media.image')}
    />
  );
}

function VideoPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Video } = useContainer().adapters.components;
  const [playback, setPlayback] = useState<'stopped' | 'playing' | 'failed'>('stopped');
  // A screen that is covered stays mounted, and its video must not play on.
  useFocusEffect(useCallback(() => () => setPlayback('stopped'), []));

  if (playback === 'playing') {
    return (
      <Video
        uri={uri}
        accessibilityLabel={t('compose.media.video')}
        style={styles.player}
        onError={() => setPlayback('failed')}
      />
    );
  }
  return (
    <Touchable onPress={() => setPlayback('playing')} style={styles.cover}>
      <IconCircle icon="play" size={64} />
      <Text variant="label" align="center">
        {t(playback === 'failed' ? 'compose.media.playFailed' : 'compose.media.play')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  player: { width: '100%', aspectRatio: ASPECT_RATIO, backgroundColor: colors.surfaceMuted },
  cover: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
}));
