import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Field } from '../../components/Form/Field';
import { FieldError } from '../../components/Form/FieldError';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { useSubmit } from '../../components/Form/useSubmit';
import { useZodForm } from '../../components/Form/useZodForm';
import { ListGroup } from '../../components/ListGroup';
import { displayNameSchema, maxDisplayNameLength } from '../../domain/displayName';
import { useContainer } from '../../hooks/useContainer';
import { LegalPageLink } from './LegalPageLink';
import { StepIntro } from './StepIntro';

export function ProfileStep({ initialName }: { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const { account } = useContainer();
  const form = useZodForm(
    z.object({
      displayName: displayNameSchema,
      acceptsRules: z.boolean().refine(Boolean, t('auth.profile.rulesRequired')),
    }),
    { displayName: initialName, acceptsRules: false },
  );
  const { submit, isSubmitting, error } = useSubmit(form, account.updateUser);

  return (
    <FormScreen
      title={t('auth.title')}
      leading="close"
      footer={
        <>
          {error ? <FieldError message={error} /> : null}
          <Button label={t('auth.profile.submit')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepIntro icon="hand-wave-outline" heading={t('auth.profile.heading')}>
        {t('auth.profile.message')}
      </StepIntro>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.profile.label')}
        placeholder={t('auth.profile.placeholder')}
        hint={t('auth.profile.hint')}
        maxLength={maxDisplayNameLength}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <LegalPageLink pageId="rules" label={t('auth.profile.readRules')} />
      <Controller
        control={form.control}
        name="acceptsRules"
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label={t('auth.profile.acceptRules')}
            labelVariant="hidden"
            error={fieldState.error?.message}
          >
            <ListGroup>
              <CheckboxRow
                title={t('auth.profile.acceptRules')}
                value={field.value}
                onChange={field.onChange}
              />
            </ListGroup>
          </Field>
        )}
      />
    </FormScreen>
  );
}
