import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '../../../components/Form/FormScreen';
import { TextField } from '../../../components/Form/TextField';
import { TextButton } from '../../../components/TextButton';
import type { NewsItem } from '../../../services/api/generated';
import { zNewsBody, zNewsTitle } from '../../../services/api/generated/zod.gen';
import { spacing } from '../../../theme';
import { ConflictSheet } from './ConflictSheet';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { FilesField } from './FilesField';
import { PublishingOptions } from './PublishingOptions';
import { PushSheet } from './PushSheet';
import { RemovalActions } from './RemovalActions';
import { useDraftForm } from './useDraftForm';
import { useNewsSubmission } from './useNewsSubmission';

interface NewsEditorProps {
  draftKey: string;
  /** The latest stored version, if it is known. */
  item?: NewsItem;
}

export function NewsEditor({ draftKey, item }: NewsEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm(draftKey, item);
  const submission = useNewsSubmission(draftKey, draft);
  const { form, base } = draft;
  const { control } = form;
  const { question, closeQuestion } = submission;

  function openPreview(): void {
    navigation.navigate('NewsPreview', {
      form: form.getValues(),
      publishedAt: base?.status === 'published' ? base.publishAt : undefined,
    });
  }

  return (
    <FormScreen
      testID="news-editor"
      leading="close"
      title={t(base ? 'newsEditor.editTitle' : 'manage.writeNews')}
      actions={<TextButton label={t('newsEditor.preview')} onPress={openPreview} />}
      footer={<EditorFooter control={control} base={base} submission={submission} />}
    >
      {/* An edit during an upload would not be part of the saved item. */}
      <View style={[styles.fields, submission.savingStatus && styles.locked]}>
        <EditorNotices draft={draft} />
        <TextField
          control={control}
          name="title"
          label={t('newsEditor.title')}
          labelVariant="section"
          maxLength={zNewsTitle.maxLength}
        />
        <TextField
          control={control}
          name="body"
          label={t('newsEditor.body')}
          labelVariant="section"
          hint={t('newsEditor.bodyHint')}
          minLineCount={4}
          maxLength={zNewsBody.maxLength}
        />
        <FilesField control={control} />
        <PublishingOptions control={control} base={base} />
        {base && (
          <RemovalActions
            draftKey={draftKey}
            item={base}
            onUnpublish={() => submission.submit('draft')}
          />
        )}
      </View>
      {question?.type === 'push' && (
        <PushSheet control={control} onConfirm={submission.confirmPush} onClose={closeQuestion} />
      )}
      {question?.type === 'conflict' && (
        <ConflictSheet conflict={question.conflict} draft={draft} onClose={closeQuestion} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
