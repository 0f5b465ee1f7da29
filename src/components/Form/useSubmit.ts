import { useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasStatus, toApiError } from '../../services/api/ApiError';

interface Submission {
  /** Validates and then saves. Ignored while a submission is in progress. */
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field, for a `FieldError` or a `Notice` beside the button. */
  error: string | undefined;
}

/** Submits `form` through `save`, and shows the server's field errors at their fields. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();

  function showFailure(cause: unknown): void {
    const failure = toApiError(cause);
    if (hasStatus(failure, 401)) {
      // `useAction` opens sign-in above the form, which keeps its values.
      throw cause;
    }
    const fieldErrors = Object.entries(failure.kind === 'rejected' ? failure.fields : {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Input>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0 && failure.kind !== 'cancelled') {
      setError(getErrorMessage(t, failure));
    }
  }

  const { run, isRunning } = useAction(() => {
    setError(undefined);
    return form.handleSubmit(values => save(values).catch(showFailure))();
  });

  return { submit: run, isSubmitting: isRunning, error };
}
