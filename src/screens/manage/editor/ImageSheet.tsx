import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Input } from '../../../components/Form/Input';
import { Picture } from '../../../components/Picture';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import type { FormImage } from '../../../domain/newsForm/NewsForm';
import { zNewsImageInput } from '../../../services/api/generated/zod.gen';
import { radii } from '../../../theme';
import { useFileResolver } from './useFileResolver';

interface ImageSheetProps {
  images: FormImage[];
  /** The sheet is open while this names one of `images`. */
  imageId: string | undefined;
  onChange: (images: FormImage[]) => void;
  onClose: () => void;
}

/** Describes, moves or removes one image. Each change applies at once. */
export function ImageSheet({
  images,
  imageId,
  onChange,
  onClose,
}: ImageSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { resolveImage } = useFileResolver();
  const index = images.findIndex(({ id }) => id === imageId);
  const image = images[index];
  if (!image) {
    return null;
  }
  const otherImages = images.filter(other => other !== image);
  const putImage = (newImage: FormImage, newIndex: number): void =>
    onChange([...otherImages.slice(0, newIndex), newImage, ...otherImages.slice(newIndex)]);

  return (
    <Sheet
      isOpen
      title={t('newsEditor.image.title', { position: index + 1, total: images.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Picture uri={resolveImage(image).thumbUrl} aspectRatio={2} radius={radii.image} />
      <Input
        label={t('newsEditor.image.description')}
        hint={t('newsEditor.image.descriptionHint')}
        value={image.description}
        minLineCount={2}
        maxLength={zNewsImageInput.shape.description.maxLength}
        onChangeText={description => putImage({ ...image, description }, index)}
      />
      {images.length > 1 && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon="arrow-left"
            label={t('newsEditor.image.moveEarlier')}
            disabled={index === 0}
            onPress={() => putImage(image, index - 1)}
          />
          <Button
            isCompact
            variant="secondary"
            icon="arrow-right"
            label={t('newsEditor.image.moveLater')}
            disabled={index === images.length - 1}
            onPress={() => putImage(image, index + 1)}
          />
        </ButtonRow>
      )}
      <TextButton
        icon="trash-can-outline"
        color="red"
        label={t('newsEditor.image.remove')}
        onPress={() => {
          onClose();
          onChange(otherImages);
        }}
      />
    </Sheet>
  );
}
