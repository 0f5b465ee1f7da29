import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { FormImage } from '../../../domain/newsForm/NewsForm';
import { createStyles, radii, spacing } from '../../../theme';
import { useFileResolver } from './useFileResolver';

const TILE_SIZE = 80;

interface ImageTileProps {
  image: FormImage;
  /** Counted from 1. */
  position: number;
  onPress: () => void;
}

export function ImageTile({ image, position, onPress }: ImageTileProps): ReactElement {
  const { t } = useTranslation();
  const { resolveImage } = useFileResolver();
  const styles = useStyles();

  return (
    <Touchable aria-label={t('newsEditor.image.edit', { position })} onPress={onPress}>
      <Picture
        uri={resolveImage(image).squareThumbUrl}
        radius={radii.image}
        style={styles.picture}
      />
      <View style={styles.mark}>
        <Icon name={image.description ? 'text' : 'pencil-outline'} size={16} color="onFloating" />
      </View>
    </Touchable>
  );
}

interface AddTileProps {
  kind: 'image' | 'attachment';
  onPress: () => void;
}

export function AddTile({ kind, onPress }: AddTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable aria-label={t(`newsEditor.files.add.${kind}`)} onPress={onPress} style={styles.add}>
      <Icon name={kind === 'image' ? 'image-plus-outline' : 'paperclip'} />
      <Text variant="captionBold">{t(`newsEditor.files.${kind}`)}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: { width: TILE_SIZE, height: TILE_SIZE },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
  },
  add: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.image,
    backgroundColor: colors.surface,
  },
}));
