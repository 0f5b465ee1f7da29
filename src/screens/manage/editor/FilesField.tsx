import { useState, type ReactElement } from 'react';
import { useController, type FieldError, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ActionSheet } from '../../../components/ActionSheet';
import { Field } from '../../../components/Form/Field';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { useContainer } from '../../../hooks/useContainer';
import { zAttachmentInputs, zNewsImageInputs } from '../../../services/api/generated/zod.gen';
import { spacing } from '../../../theme';
import { AttachmentList } from './AttachmentList';
import { AddTile, ImageTile } from './FileTiles';
import { ImageSheet } from './ImageSheet';
import type { NewsControl } from './useDraftForm';
import { useFilePickers, type ImageSource } from './useFilePickers';

const MAX_IMAGE_COUNT = z.toJSONSchema(zNewsImageInputs).maxItems ?? Infinity;
const MAX_ATTACHMENT_COUNT = z.toJSONSchema(zAttachmentInputs).maxItems ?? Infinity;

export function FilesField({ control }: { control: NewsControl }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useContainer().adapters;
  const { pickImage, pickAttachment, problem } = useFilePickers();
  const {
    field: { ref: imagesRef, value: images, onChange: setImages },
    fieldState: { error: imagesError },
  } = useController({ control, name: 'images' });
  const {
    field: { ref: attachmentsRef, value: attachments, onChange: setAttachments },
    fieldState: { error: attachmentsError },
  } = useController({ control, name: 'attachments' });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [editedImageId, setEditedImageId] = useState<string>();

  async function addImage(source: ImageSource): Promise<void> {
    const image = await pickImage(source);
    if (image) {
      setImages([...images, image]);
    }
  }

  async function addAttachment(): Promise<void> {
    const attachment = await pickAttachment();
    if (attachment) {
      setAttachments([...attachments, attachment]);
    }
  }

  return (
    <>
      <Field
        ref={imagesRef}
        label={t('newsEditor.files.title')}
        labelVariant="section"
        hint={images.length > 0 ? t('newsEditor.files.imageHint') : undefined}
        error={
          imagesError && (findServerMessage(imagesError) ?? t('newsEditor.files.invalidImage'))
        }
      >
        <View style={styles.tiles}>
          {images.map((image, index) => (
            <ImageTile
              key={image.id}
              image={image}
              position={index + 1}
              onPress={() => setEditedImageId(image.id)}
            />
          ))}
          {images.length < MAX_IMAGE_COUNT && (
            <AddTile kind="image" onPress={() => setIsChoosingSource(true)} />
          )}
          {attachments.length < MAX_ATTACHMENT_COUNT && (
            <AddTile kind="attachment" onPress={() => void addAttachment()} />
          )}
        </View>
      </Field>
      {problem && (
        <Notice isAlert tone="red" message={problem.message}>
          {problem.needsPermission && (
            <TextButton
              color="red"
              label={t('newsEditor.files.openSettings')}
              onPress={permissions.openSettings}
            />
          )}
        </Notice>
      )}
      {attachments.length > 0 && (
        <Field
          ref={attachmentsRef}
          label={t('news.attachments')}
          labelVariant="hidden"
          error={
            attachmentsError &&
            (findServerMessage(attachmentsError) ?? t('newsEditor.files.invalidAttachment'))
          }
        >
          <AttachmentList attachments={attachments} onChange={setAttachments} />
        </Field>
      )}
      <ActionSheet
        isOpen={isChoosingSource}
        title={t('newsEditor.files.add.image')}
        actions={[
          {
            icon: 'image-outline',
            title: t('newsEditor.files.pickImage'),
            onPress: () => addImage('pickImage'),
          },
          {
            icon: 'camera-outline',
            title: t('newsEditor.files.takePhoto'),
            onPress: () => addImage('takePhoto'),
          },
        ]}
        onClose={() => setIsChoosingSource(false)}
      />
      <ImageSheet
        images={images}
        imageId={editedImageId}
        onChange={setImages}
        onClose={() => setEditedImageId(undefined)}
      />
    </>
  );
}

/** The server refuses a file at `images.N.id` or `attachments.N.id`. */
function findServerMessage(error: FieldError): string | undefined {
  const fileErrors = Array.isArray(error) ? (error as FieldErrors<{ id: string }>[]) : [];
  return fileErrors.map(({ id }) => id?.message).find(Boolean);
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
