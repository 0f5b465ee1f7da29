import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { FieldError } from '../../components/Form/FieldError';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { useSubmit } from '../../components/Form/useSubmit';
import { useZodForm } from '../../components/Form/useZodForm';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { zPostText } from '../../services/api/generated/zod.gen';

const editSchema = z.object({ text: z.string().trim().pipe(zPostText) });

export function EditPostScreen({ route, navigation }: ScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation();
  const { board, toasts } = useContainer();
  const form = useZodForm(editSchema, { text: route.params.text });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ text }) => {
    if (text !== route.params.text) {
      await board.editPost(route.params.id, text);
      toasts.getState().showSuccess(t('post.edit.saved'));
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      testID="edit-post"
      title={t('post.edit.title')}
      leading="close"
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="text"
        label={t('post.edit.label')}
        labelVariant="section"
        hint={t('post.edit.hint')}
        maxLength={zPostText.maxLength}
        minLineCount={6}
      />
      <DiscardGuard isActive={form.formState.isDirty && !isSubmitting} />
    </FormScreen>
  );
}
