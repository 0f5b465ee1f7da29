import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCachedUri } from '../../hooks/useCachedUri';
import { useContainer } from '../../hooks/useContainer';
import type { Media } from '../../services/api/generated';
import { radii } from '../../theme';
import { Picture } from '../Picture';

/** The small picture of a row. Those of open reports are stored on the phone. */
export function SquareThumbnail({ media }: { media: Media }): ReactElement {
  const uri = useCachedUri(useContainer().board.thumbnails, media.squareThumbUrl);
  return <Picture uri={uri} radius={radii.image} style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56 },
});
