import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import type { PickedFile } from '../../../platform/Pickers';
import type { ImportEncoding } from '../../../services/api/generated';
import { spacing } from '../../../theme';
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
        title={file.fileName}
        subtitle={encoding === 'utf-8' ? size : `${size} · ${t('imports.windowsText')}`}
        control={
          <TextButton label={t('imports.replace')} onPress={onReplace} style={styles.button} />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
