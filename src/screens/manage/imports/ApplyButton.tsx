import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FieldError } from '../../../components/Form/FieldError';
import { Text } from '../../../components/Text';
import { countChanges, countOverwrites, type ImportReport } from '../../../domain/imports';

interface ApplyButtonProps {
  kind: 'directory' | 'waste';
  /** Undefined while the preview of the current options is pending. */
  preview: ImportReport | undefined;
  isApplying: boolean;
  error: string | undefined;
  onApply: () => void;
}

/** Asks first if the import overwrites manual edits. */
export function ApplyButton({
  kind,
  preview,
  isApplying,
  error,
  onApply,
}: ApplyButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!preview) {
    return <Button isBusy label={t('imports.checking')} onPress={() => undefined} />;
  }
  const count = countChanges(preview);
  const overwriteCount = countOverwrites(preview);

  function confirmOverwrite(): void {
    setIsConfirming(false);
    onApply();
  }

  return (
    <>
      {error && <FieldError message={`${error} ${t('imports.retryIsSafe')}`} />}
      {isApplying && (
        <Text variant="caption" color="textMuted" align="center">
          {t('imports.applying')}
        </Text>
      )}
      <Button
        label={count > 0 ? t(`imports.${kind}.apply`, { count }) : t('imports.nothingToApply')}
        disabled={count === 0}
        isBusy={isApplying}
        onPress={overwriteCount > 0 ? () => setIsConfirming(true) : onApply}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('imports.overwrite.question', { count: overwriteCount })}
        message={t('imports.overwrite.consequence')}
        confirmLabel={t('imports.overwrite.confirm')}
        onConfirm={confirmOverwrite}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
