import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/Form/FieldError';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { useSubmit } from '../../components/Form/useSubmit';
import { useZodForm } from '../../components/Form/useZodForm';
import { useContainer } from '../../hooks/useContainer';
import { zEmailAddress } from '../../services/api/generated/zod.gen';
import { LegalPageLink } from './LegalPageLink';
import { StepIntro } from './StepIntro';

const schema = z.object({
  email: z
    .string()
    .trim()
    .pipe(zEmailAddress)
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ })),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useContainer();
  const form = useZodForm(schema, { email: initialEmail });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ email }) => {
    await account.requestCode(email);
    onCodeSent(email);
  });

  return (
    <FormScreen
      title={t('auth.title')}
      footer={
        <>
          {error ? <FieldError message={error} /> : null}
          <Button label={t('auth.email.submit')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepIntro icon="account-heart-outline" heading={t('auth.email.heading')}>
        {t('auth.email.message')}
      </StepIntro>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        hint={t('auth.email.hint')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <LegalPageLink pageId="privacy" label={t('auth.email.privacy')} />
    </FormScreen>
  );
}
