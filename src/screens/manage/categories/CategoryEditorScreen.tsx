import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/Form/DiscardGuard';
import { FieldError } from '../../../components/Form/FieldError';
import { FormScreen } from '../../../components/Form/FormScreen';
import { TextField } from '../../../components/Form/TextField';
import { useSubmit } from '../../../components/Form/useSubmit';
import { useZodForm } from '../../../components/Form/useZodForm';
import { IconButton } from '../../../components/IconButton';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useContainer } from '../../../hooks/useContainer';
import type { ScreenProps } from '../../../navigation/types';
import {
  zCategoryColor,
  zCategoryIcon,
  zCategoryInput,
} from '../../../services/api/generated/zod.gen';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { IconGrid } from './IconGrid';

const zTitle = zCategoryInput.shape.title;
const categorySchema = z.object({
  title: z.string().trim().pipe(zTitle),
  icon: zCategoryIcon,
  color: zCategoryColor,
});

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const { category } = route.params;
  const { t } = useTranslation();
  const { portalEditing } = useContainer();
  const closeWithToast = useCloseWithToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const form = useZodForm(categorySchema, {
    title: category?.title ?? '',
    icon: category?.icon ?? 'shape-outline',
    color: category?.color ?? 'amber',
  });
  const { control, formState } = form;
  const icon = useController({ control, name: 'icon' }).field;
  const color = useController({ control, name: 'color' }).field;
  const { submit, isSubmitting, error } = useSubmit(form, async input => {
    await portalEditing.saveCategory(category?.id, input);
    closeWithToast(t('directoryEditor.categories.saved'));
  });

  return (
    <FormScreen
      testID="category-editor"
      title={t(category ? 'directoryEditor.categories.edit' : 'directoryEditor.categories.new')}
      leading="close"
      actions={
        category && (
          <IconButton
            icon="trash-can-outline"
            color="red"
            label={t('directoryEditor.categories.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('directoryEditor.fields.name')}
        labelVariant="section"
        maxLength={zTitle.maxLength}
      />
      <IconGrid
        label={t('directoryEditor.categories.color')}
        options={zCategoryColor.options.map(tone => ({
          value: tone,
          label: t(`directoryEditor.colors.${tone}`),
          icon: icon.value,
          tone,
        }))}
        value={color.value}
        onChange={color.onChange}
      />
      <IconGrid
        label={t('directoryEditor.categories.icon')}
        options={zCategoryIcon.options.map(name => ({
          value: name,
          label: t(`directoryEditor.icons.${name}`),
          icon: name,
          tone: name === icon.value ? color.value : 'slate',
        }))}
        value={icon.value}
        onChange={icon.onChange}
      />
      <DiscardGuard isActive={formState.isDirty && !isSubmitting && !isDeleting} />
      {category && isDeleting && (
        <DeleteCategorySheet
          category={category}
          onDeleted={() => closeWithToast(t('directoryEditor.categories.deleted'))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
