import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldHandle } from '../../components/Form/Field';
import { FormScreen } from '../../components/Form/FormScreen';
import { findTextProblem, hasContent, isComplete, type Draft } from '../../domain/draft';
import { isReportCategory } from '../../domain/posts';
import { useContainer } from '../../hooks/useContainer';
import type { PostCategory } from '../../services/api/generated';
import { CategorySummary } from './CategorySummary';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftNotice } from './DraftNotice';
import { LocationField } from './LocationField';
import { MediaField } from './MediaField';
import { MessageField } from './MessageField';
import { SimilarReports } from './SimilarReports';
import { SubmitControls } from './SubmitControls';
import { useSimilarReports } from './useSimilarReports';

interface FormStepProps {
  draft: Draft;
  category: PostCategory;
  /** The draft had content when Compose was opened. */
  isResumed: boolean;
  onChangeCategory: () => void;
}

export function FormStep({
  draft,
  category,
  isResumed,
  onChangeCategory,
}: FormStepProps): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useContainer().compose;
  const similarReports = useSimilarReports(draft);
  const [showsErrors, setShowsErrors] = useState(false);
  const messageRef = useRef<FieldHandle>(null);
  const mediaRef = useRef<FieldHandle>(null);
  const similarReportsRef = useRef<FieldHandle>(null);

  function submit(): void {
    if (isComplete(draft)) {
      void submissions.getState().submit(draft);
      return;
    }
    setShowsErrors(true);
    (findTextProblem(draft.text) ? messageRef : mediaRef).current?.focus();
  }

  return (
    <FormScreen
      testID="compose"
      title={t('board.newPost')}
      leading="close"
      actions={hasContent(draft) && <DiscardDraftButton />}
      footer={
        <SubmitControls
          similarReportCount={similarReports.length}
          onShowSimilarReports={() => similarReportsRef.current?.focus()}
          onSubmit={submit}
        />
      }
    >
      <DraftNotice isResumed={isResumed} />
      <CategorySummary category={category} onChange={onChangeCategory} />
      <MessageField ref={messageRef} draft={draft} category={category} showsErrors={showsErrors} />
      <MediaField ref={mediaRef} draft={draft} showsErrors={showsErrors} />
      {isReportCategory(category) && <LocationField draft={draft} />}
      {similarReports.length > 0 && (
        <SimilarReports ref={similarReportsRef} reports={similarReports} />
      )}
    </FormScreen>
  );
}
