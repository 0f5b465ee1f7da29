import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldHandle } from '../../components/Form/Field';
import { Input } from '../../components/Form/Input';
import { findTextProblem, type Draft } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import type { PostCategory } from '../../services/api/generated';
import { zPostText } from '../../services/api/generated/zod.gen';

interface MessageFieldProps {
  draft: Draft;
  category: PostCategory;
  showsErrors: boolean;
  ref: Ref<FieldHandle>;
}

export function MessageField({
  draft,
  category,
  showsErrors,
  ref,
}: MessageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { updateDraft } = useContainer().compose.drafts.getState();
  const problem = showsErrors ? findTextProblem(draft.text) : undefined;
  const expectsReplies = category === 'help' || category === 'jobs';

  return (
    <Input
      ref={ref}
      label={t('compose.message.label')}
      labelVariant="section"
      placeholder={t(`compose.message.placeholders.${category}`)}
      hint={expectsReplies ? t('compose.message.contactHint') : undefined}
      error={problem && t(`compose.message.${problem}`, { limit: zPostText.maxLength })}
      maxLength={zPostText.maxLength}
      minLineCount={3}
      value={draft.text}
      onChangeText={text => updateDraft(draft.authorId, { text })}
    />
  );
}
