import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { DiscardGuard } from '../../../components/Form/DiscardGuard';
import { FieldError } from '../../../components/Form/FieldError';
import { FormScreen } from '../../../components/Form/FormScreen';
import { Notice } from '../../../components/Notice';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { countChanges, type ImportReport } from '../../../domain/imports';
import { useAction } from '../../../hooks/useAction';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { ImportStore } from '../../../stores/manage/createImportStore';
import { spacing } from '../../../theme';
import { ApplyButton } from './ApplyButton';
import { ImportCountTiles } from './ImportCountTiles';
import { ImportRows } from './ImportRows';
import { PickedFileRow } from './PickedFileRow';
import { PreviewFailure } from './PreviewFailure';
import { PreviewOverview } from './PreviewOverview';
import { RecoveryButton } from './RecoveryButton';

interface ImportScreenProps<Options, Report> {
  kind: 'directory' | 'waste';
  store: ImportStore<Options, Report>;
  /** The controls for the target of the import, above the counts. */
  target: ReactNode;
  /** The controls for the mapping, between the counts and the rows. */
  mapping: ReactNode;
}

/** The steps that both imports share: pick a file, check the preview, apply, see the result. */
export function ImportScreen<Options, Report extends ImportReport>({
  kind,
  store,
  target,
  mapping,
}: ImportScreenProps<Options, Report>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useStore(store);
  const { file, preview, previewError, isPreviewing, result, dispose } = state;
  const { run: pickFile } = useAction(state.pickFile);
  const applying = useSheetAction(state.apply);
  useEffect(() => () => void dispose(), [dispose]);

  const screen = { testID: `${kind}-import`, title: t(`imports.${kind}.title`) };

  if (result) {
    return (
      <FormScreen
        key="result"
        {...screen}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="check"
          tone="green"
          title={t('imports.finished.title')}
          message={t('imports.finished.message')}
        />
        <ImportCountTiles counts={result.counts} />
      </FormScreen>
    );
  }
  if (!file) {
    return (
      <FormScreen
        key="introduction"
        {...screen}
        footer={<Button icon="file-upload-outline" label={t('imports.pick')} onPress={pickFile} />}
      >
        <EmptyState
          icon={kind === 'waste' ? 'calendar-import' : 'file-table-outline'}
          tone={kind === 'waste' ? 'green' : 'teal'}
          title={t(`imports.${kind}.introTitle`)}
          message={t(`imports.${kind}.introMessage`)}
        />
        <Notice tone="slate" icon="shield-check-outline" message={t('imports.safety')} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key="preview"
      {...screen}
      footer={
        previewError ? (
          <>
            {preview && <FieldError message={getErrorMessage(t, previewError)} />}
            <RecoveryButton error={previewError} onRetry={state.updatePreview} onPick={pickFile} />
          </>
        ) : (
          <ApplyButton
            kind={kind}
            preview={isPreviewing ? undefined : preview}
            isApplying={applying.isRunning}
            error={applying.error}
            onApply={applying.run}
          />
        )
      }
    >
      <View style={[styles.content, applying.isRunning && styles.locked]}>
        <PickedFileRow file={file} encoding={state.encoding} onReplace={pickFile} />
        {!preview && isPreviewing && <SkeletonRows rowCount={6} />}
        {!preview && previewError && <PreviewFailure error={previewError} />}
        {preview && (
          <>
            {target}
            <PreviewOverview preview={preview} />
            {mapping}
            <ImportRows rows={preview.rows} />
          </>
        )}
      </View>
      <DiscardGuard isActive={preview !== undefined && countChanges(preview) > 0} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  locked: { pointerEvents: 'none', opacity: 0.5 },
});
