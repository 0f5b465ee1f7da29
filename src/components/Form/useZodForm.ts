import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A form that `schema` validates. A rule without a message of its own gets a translated one. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
}

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t('common.form.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('common.form.tooShort', { count: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.form.tooLong', { count: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('common.form.invalidEmail');
  }
  return t('common.form.invalid');
}
