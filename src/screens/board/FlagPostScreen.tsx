import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { Field } from '../../components/Form/Field';
import { FieldError } from '../../components/Form/FieldError';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { useSubmit } from '../../components/Form/useSubmit';
import { useZodForm } from '../../components/Form/useZodForm';
import { ListGroup } from '../../components/ListGroup';
import { RadioGroup } from '../../components/RadioGroup';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { zFlagInput, zFlagReason } from '../../services/api/generated/zod.gen';

const flagSchema = zFlagInput.extend({ mutesAuthor: z.boolean() });

export function FlagPostScreen({ route, navigation }: ScreenProps<'FlagPost'>): ReactElement {
  const { t } = useTranslation();
  const { board, toasts } = useContainer();
  const { id, author } = route.params;
  const form = useZodForm(flagSchema, { note: '', mutesAuthor: false });
  const {
    field: { ref: reasonRef, ...reasonField },
    fieldState: reasonState,
  } = useController({ control: form.control, name: 'reason' });
  const { field: muteField } = useController({ control: form.control, name: 'mutesAuthor' });

  const { submit, isSubmitting, error } = useSubmit(form, async ({ reason, note, mutesAuthor }) => {
    await board.flagPost(id, { reason, note: note?.trim() || undefined });
    if (author && mutesAuthor) {
      await board.muteAuthor(author.id);
    }
    toasts.getState().showSuccess(t('post.flag.done'));
    if (navigation.isFocused()) {
      // Muting removes the post, so its screen closes too.
      navigation.pop(mutesAuthor ? 2 : 1);
    }
  });

  return (
    <FormScreen
      testID="flag-post"
      title={t('post.flag.title')}
      leading="close"
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button label={t('post.flag.submit')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Field
        ref={reasonRef}
        label={t('post.flag.question')}
        labelVariant="section"
        error={reasonState.error && t('post.flag.reasonRequired')}
      >
        <RadioGroup
          label={t('post.flag.question')}
          options={zFlagReason.options.map(value => ({
            value,
            label: t(`post.flag.reasons.${value}`),
          }))}
          value={reasonField.value}
          onChange={reasonField.onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="note"
        label={t('post.flag.note')}
        hint={t('post.flag.anonymous')}
        maxLength={zFlagInput.shape.note.unwrap().maxLength}
        minLineCount={2}
      />
      {author && (
        <ListGroup>
          <CheckboxRow
            title={t('post.mute.option', { name: author.displayName })}
            subtitle={t('post.mute.description')}
            value={muteField.value}
            onChange={muteField.onChange}
          />
        </ListGroup>
      )}
      <DiscardGuard isActive={Boolean(form.formState.dirtyFields.note) && !isSubmitting} />
    </FormScreen>
  );
}
