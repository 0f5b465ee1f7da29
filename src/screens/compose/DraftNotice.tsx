import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useContainer } from '../../hooks/useContainer';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/** Explains why the form is already filled in. */
export function DraftNotice({ isResumed }: { isResumed: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const failure = useStore(useContainer().compose.submissions, state => state.failure);

  if (failure?.kind === 'earlierVersionPublished') {
    return (
      <Notice
        isAlert
        title={t('compose.earlierVersion.title')}
        message={t('compose.earlierVersion.message')}
      />
    );
  }
  if (failure) {
    return (
      <Notice
        isAlert
        tone="red"
        title={t('compose.failure.title')}
        message={getErrorMessage(t, failure)}
      />
    );
  }
  return isResumed ? (
    <Notice tone="blue" icon="file-restore-outline" message={t('compose.draft.resumed')} />
  ) : null;
}
