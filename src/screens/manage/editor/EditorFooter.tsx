import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FieldError } from '../../../components/Form/FieldError';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { NewsItem, NewsStatus } from '../../../services/api/generated';
import type { NewsControl } from './useDraftForm';
import type { NewsSubmission } from './useNewsSubmission';

interface EditorFooterProps {
  control: NewsControl;
  base: NewsItem | undefined;
  submission: NewsSubmission;
}

export function EditorFooter({ control, base, submission }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  const { savingStatus, uploadProgress, error } = submission;

  function getButtonProps(status: NewsStatus): Omit<ButtonProps, 'label'> {
    return {
      isBusy: savingStatus === status,
      disabled: savingStatus ? savingStatus !== status : !isOnline,
      onPress: () => submission.submit(status),
    };
  }

  return (
    <>
      {!isOnline && (
        <Text role="alert" variant="captionBold" color="amber" align="center">
          {t('newsEditor.offline')}
        </Text>
      )}
      {error && isOnline ? <FieldError message={error} /> : null}
      {uploadProgress !== undefined && (
        <ProgressBar label={t('newsEditor.uploading')} progress={uploadProgress} />
      )}
      {base?.status === 'published' ? (
        <Button label={t('newsEditor.saveChanges')} {...getButtonProps('published')} />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('newsEditor.saveDraft')}
            {...getButtonProps('draft')}
          />
          <Button
            label={t(isScheduled ? 'newsEditor.schedule' : 'newsEditor.publish')}
            {...getButtonProps(isScheduled ? 'scheduled' : 'published')}
          />
        </ButtonRow>
      )}
    </>
  );
}
