import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { isTemporary, type ApiError } from '../../../services/api/ApiError';
import type { ImportEncoding } from '../../../services/api/generated';
import { isEncodingError } from './isEncodingError';

interface RecoveryButtonProps {
  error: ApiError;
  onRetry: (changes?: { encoding: ImportEncoding }) => unknown;
  onPick: () => void;
}

/** The action that can resolve a failed preview. */
export function RecoveryButton({ error, onRetry, onPick }: RecoveryButtonProps): ReactElement {
  const { t } = useTranslation();

  if (isEncodingError(error)) {
    return (
      <Button
        label={t('imports.readAsWindowsText')}
        onPress={() => onRetry({ encoding: 'windows-1252' })}
      />
    );
  }
  return isTemporary(error) ? (
    <Button icon="refresh" label={t('common.tryAgain')} onPress={() => onRetry()} />
  ) : (
    <Button icon="file-upload-outline" label={t('imports.pickAnother')} onPress={onPick} />
  );
}
