import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useZodForm } from '../../../components/Form/useZodForm';
import { toNewsForm, zValidNewsForm, type NewsForm } from '../../../domain/newsForm/NewsForm';
import { useContainer } from '../../../hooks/useContainer';
import { useTime } from '../../../hooks/useTime';
import type { NewsItem } from '../../../services/api/generated';
import type { NewsDraft } from '../../../stores/manage/createNewsDraftStore';

export type NewsControl = Control<NewsForm, unknown, NewsForm>;

export interface DraftForm {
  form: UseFormReturn<NewsForm, unknown, NewsForm>;
  base: NewsItem | undefined;
  /** Whether the form opened with earlier unsaved work. */
  isRestored: boolean;
  getDraft: () => NewsDraft;
  /** Continues with other values, as a change to `base`, or as a new item without it. */
  replaceDraft: (values: NewsForm, base: NewsItem | undefined) => void;
  discardDraft: () => void;
}

/** The editor's form. It starts from the draft under `key`, or else `item`, and stores each change. */
export function useDraftForm(key: string, item: NewsItem | undefined): DraftForm {
  const { timeZone } = useTime();
  const { drafts } = useContainer().manage.news;
  const [restoredDraft] = useState(() => drafts.getState().drafts[key]);
  const [isRestored, setIsRestored] = useState(restoredDraft !== undefined);
  const [origin, setOrigin] = useState(() => restoredDraft ?? createOrigin(item));
  const { base, idempotencyKey } = origin;
  const form = useZodForm(zValidNewsForm, restoredDraft?.form ?? toNewsForm(base, timeZone));

  useEffect(() => {
    const { putDraft, removeDraft } = drafts.getState();
    return form.subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // Only an edit has a name; a reset or a validation has none.
        if (name === undefined) {
          return;
        }
        if (dequal(values, toNewsForm(base, timeZone))) {
          removeDraft(key);
        } else {
          putDraft(key, { form: values, base, idempotencyKey });
        }
      },
    });
  }, [drafts, form, key, base, idempotencyKey, timeZone]);

  function resetForm(values: NewsForm, newBase: NewsItem | undefined): NewsDraft {
    const newOrigin = createOrigin(newBase);
    setOrigin(newOrigin);
    setIsRestored(false);
    form.reset(values);
    return { ...newOrigin, form: values };
  }

  return {
    form,
    base,
    isRestored,
    getDraft: () => ({ form: form.getValues(), base, idempotencyKey }),
    replaceDraft: (values, newBase) => drafts.getState().putDraft(key, resetForm(values, newBase)),
    discardDraft() {
      resetForm(toNewsForm(item ?? base, timeZone), item ?? base);
      drafts.getState().removeDraft(key);
    },
  };
}

function createOrigin(base: NewsItem | undefined): Omit<NewsDraft, 'form'> {
  return { base, idempotencyKey: createUuid() };
}
