import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../components/Form/TextField';
import { useSubmit } from '../../components/Form/useSubmit';
import { useZodForm } from '../../components/Form/useZodForm';
import { Text } from '../../components/Text';
import { FormSheet } from './FormSheet';

interface ReasonSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  label: string;
  confirmLabel: string;
  /** The API's schema for the reason. */
  schema: z.ZodString;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Confirms a measure against a resident, who is told the reason. It closes after `onSubmit`. */
export function ReasonSheet({
  title,
  message,
  label,
  confirmLabel,
  schema,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(
    z.object({ reason: z.string().trim().min(1, t('manage.reasonRequired')).pipe(schema) }),
    { reason: '' },
  );
  const { submit, isSubmitting, error } = useSubmit(form, async ({ reason }) => {
    await onSubmit(reason);
    onClose();
  });

  return (
    <FormSheet
      title={title}
      action={{ label: confirmLabel, variant: 'danger', isBusy: isSubmitting, onPress: submit }}
      error={error}
      hasUnsavedText={form.formState.isDirty}
      onClose={onClose}
    >
      <Text color="textSecondary">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={label}
        minLineCount={3}
        maxLength={schema.maxLength}
      />
    </FormSheet>
  );
}
