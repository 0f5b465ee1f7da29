import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { PickedFile } from '../../../platform/Pickers';
import type { ImportEncoding } from '../../../services/api/generated';
import { formatFileSize } from '../../../utils/formatFileSize';

interface PickedFileRowProps {
  file: Pick<PickedFile, 'fileName' | 'sizeBytes'>;
  encoding: ImportEncoding;
  onReplace: () => void;
}

export function PickedFileRow({ file, encoding, onReplace }: PickedFileRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const size = formatFileSize(file.sizeBytes, i18n.language);

  return (
    <ListGroup>
      <ListRow
        icon="file-document-outline"
        tone="slate"
        title={file.fileName}
        subtitle={encoding === 'utf-8' ? size : `${size} · ${t('curation.import.windowsText')}`}
        control={
          <IconButton
            icon="file-replace-outline"
            color="link"
            label={t('curation.import.pickAnother')}
            onPress={onReplace}
          />
        }
      />
    </ListGroup>
  );
}
