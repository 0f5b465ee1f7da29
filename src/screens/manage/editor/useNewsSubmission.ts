import { useNavigation, StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSubmit } from '../../../components/Form/useSubmit';
import type { NewsForm } from '../../../domain/newsForm/NewsForm';
import { findTimeProblems } from '../../../domain/newsForm/newsTimes';
import { useContainer } from '../../../hooks/useContainer';
import { useTime } from '../../../hooks/useTime';
import type { NewsItem, NewsStatus } from '../../../services/api/generated';
import type { NewsConflict } from '../../../stores/manage/createNewsWriter';
import type { DraftForm } from './useDraftForm';

/** What interrupts a submission until the editor has answered. */
type Question = { type: 'push' } | { type: 'conflict'; conflict: NewsConflict };

export interface NewsSubmission {
  /** Validates the form and saves it under `status`. A push is confirmed first. */
  submit: (status: NewsStatus) => void;
  /** Continues the submission that asked the `push` question. */
  confirmPush: () => void;
  question: Question | undefined;
  closeQuestion: () => void;
  /** The status that is being saved. */
  savingStatus: NewsStatus | undefined;
  /** From 0 to 1, while files are uploaded. */
  uploadProgress: number | undefined;
  error: string | undefined;
}

export function useNewsSubmission(
  key: string,
  { form, base, getDraft }: DraftForm,
): NewsSubmission {
  const { t } = useTranslation();
  const { timeZone, formatDayAndTime } = useTime();
  const navigation = useNavigation();
  const { clock, manage, toasts } = useContainer();
  const request = useRef<{ status: NewsStatus; isPushConfirmed: boolean }>({
    status: 'draft',
    isPushConfirmed: false,
  });
  const [question, setQuestion] = useState<Question>();
  const [savingStatus, setSavingStatus] = useState<NewsStatus>();
  const [uploadProgress, setUploadProgress] = useState<number>();

  function validateTimes(values: NewsForm, status: NewsStatus): boolean {
    const problems = findTimeProblems(values, { status, base, now: clock.now(), timeZone });
    problems.forEach(({ field, problem }, index) =>
      form.setError(
        field,
        { message: t(`newsEditor.problems.${problem}`) },
        { shouldFocus: index === 0 },
      ),
    );
    return problems.length === 0;
  }

  function leaveEditor({ status, publishAt }: NewsItem): void {
    const isCorrection = status === 'published' && base?.status === 'published';
    const time = publishAt ? formatDayAndTime(publishAt) : '';
    toasts
      .getState()
      .showSuccess(t(`newsEditor.saved.${isCorrection ? 'changes' : status}`, { time }));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('ManagedNews', { status }));
    }
  }

  async function saveItem(status: NewsStatus): Promise<void> {
    setSavingStatus(status);
    try {
      const result = await manage.news.saveDraft(key, getDraft(), status, setUploadProgress);
      if (result.outcome === 'saved') {
        leaveEditor(result.item);
      } else {
        setQuestion({ type: 'conflict', conflict: result });
      }
    } finally {
      setSavingStatus(undefined);
      setUploadProgress(undefined);
    }
  }

  const { submit, error } = useSubmit(form, async values => {
    const { status, isPushConfirmed } = request.current;
    if (!validateTimes(values, status)) {
      return;
    }
    Keyboard.dismiss();
    const sendsPush = values.sendPush && status !== 'draft' && !base?.firstPublishedAt;
    if (sendsPush && !isPushConfirmed) {
      setQuestion({ type: 'push' });
    } else {
      await saveItem(status);
    }
  });

  return {
    submit(status) {
      request.current = { status, isPushConfirmed: false };
      submit();
    },
    confirmPush() {
      request.current.isPushConfirmed = true;
      setQuestion(undefined);
      submit();
    },
    question,
    closeQuestion: () => setQuestion(undefined),
    savingStatus,
    uploadProgress,
    error,
  };
}
