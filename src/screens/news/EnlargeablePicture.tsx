import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { NewsImage } from '../../services/api/generated';
import { NewsPicture } from './NewsPicture';

interface EnlargeablePictureProps {
  image: NewsImage;
  aspectRatio: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function EnlargeablePicture({
  image: { thumbUrl, description },
  style,
  onPress,
  ...frame
}: EnlargeablePictureProps): ReactElement {
  const { t } = useTranslation();
  const label = description
    ? t('news.enlargeDescribedPicture', { description })
    : t('news.enlargePicture');

  return (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      <NewsPicture url={thumbUrl} {...frame} />
    </Touchable>
  );
}
