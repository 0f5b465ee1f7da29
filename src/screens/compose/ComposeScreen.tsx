import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasContent } from '../../domain/draft';
import { hasCompletedSignIn } from '../../domain/hasCompletedSignIn';
import { useContainer } from '../../hooks/useContainer';
import type { PostCategory } from '../../services/api/generated';
import { BlockedStep } from './BlockedStep';
import { CategoryStep } from './CategoryStep';
import { FormStep } from './FormStep';
import { SendingStep } from './SendingStep';
import { SignedOutStep } from './SignedOutStep';
import { useDraft } from './useDraft';

/** The category, then the form, then the upload. */
export function ComposeScreen(): ReactElement {
  const { compose, session } = useContainer();
  const user = useStore(session, state => state.user);
  const submission = useStore(compose.submissions, state => state.submission);
  const draft = useDraft();
  const [resumedKey] = useState(draft && hasContent(draft) ? draft.idempotencyKey : undefined);
  const [isChangingCategory, setIsChangingCategory] = useState(false);

  // Going back from a change of category leads to the form, not out of Compose.
  usePreventRemove(isChangingCategory, () => setIsChangingCategory(false));

  if (!user || !hasCompletedSignIn(user)) {
    return <SignedOutStep />;
  }
  if (submission) {
    return <SendingStep submission={submission} />;
  }
  if (user.blocked) {
    return <BlockedStep />;
  }

  const selectCategory = (category: PostCategory): void => {
    if (draft) {
      compose.drafts.getState().updateDraft(user.id, { category });
    } else {
      compose.openDraft(category);
    }
    setIsChangingCategory(false);
  };

  if (!draft?.category || isChangingCategory) {
    return <CategoryStep selectedCategory={draft?.category} onSelect={selectCategory} />;
  }
  return (
    <FormStep
      draft={draft}
      category={draft.category}
      isResumed={draft.idempotencyKey === resumedKey}
      onChangeCategory={() => setIsChangingCategory(true)}
    />
  );
}
