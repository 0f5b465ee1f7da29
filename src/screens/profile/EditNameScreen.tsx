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
import { displayNameSchema, maxDisplayNameLength } from '../../domain/displayName';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useContainer } from '../../hooks/useContainer';

const formSchema = z.object({ displayName: displayNameSchema });

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, session } = useContainer();
  const closeWithToast = useCloseWithToast();
  const form = useZodForm(formSchema, { displayName: session.getState().user?.displayName ?? '' });
  const { submit, isSubmitting, error } = useSubmit(form, async update => {
    await account.updateUser(update);
    closeWithToast(t('profile.name.saved'));
  });

  return (
    <FormScreen
      testID="edit-name"
      title={t('profile.name.edit')}
      leading="close"
      footer={
        <>
          {error ? <FieldError message={error} /> : null}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.profile.label')}
        placeholder={t('auth.profile.placeholder')}
        hint={t('auth.profile.message')}
        maxLength={maxDisplayNameLength}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <DiscardGuard isActive={form.formState.isDirty && !isSubmitting} />
    </FormScreen>
  );
}
