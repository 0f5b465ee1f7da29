import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller closes it, so it can show `isBusy` and `error`. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  error,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {error ? <Notice isAlert tone="red" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
