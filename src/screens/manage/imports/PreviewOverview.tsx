import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { countOverwrites, type ImportReport } from '../../../domain/imports';
import { ImportCountTiles } from './ImportCountTiles';

export function PreviewOverview({ preview }: { preview: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const overwriteCount = countOverwrites(preview);

  return (
    <>
      <SectionTitle title={t('imports.preview')} />
      <ImportCountTiles counts={preview.counts} />
      {overwriteCount > 0 && (
        <Notice
          isAlert
          tone="red"
          icon="alert-outline"
          title={t('imports.overwrite.title', { count: overwriteCount })}
          message={t('imports.overwrite.message')}
        />
      )}
    </>
  );
}
