import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface Confirmation {
  title: string;
  message: string;
  action: ButtonProps;
  onCancel: () => void;
}

interface FormSheetProps {
  title: string;
  children: ReactNode;
  action: ButtonProps;
  error?: string;
  /** Asks before the sheet closes. */
  hasUnsavedText: boolean;
  /** Replaces the form while it is set. */
  confirmation?: Confirmation;
  onClose: () => void;
}

/** A short form. Its questions use the same sheet, because iOS presents one modal at a time. */
export function FormSheet({
  title,
  children,
  action,
  error,
  hasUnsavedText,
  confirmation,
  onClose,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardConfirmation: Confirmation = {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    action: { label: t('common.discard.confirm'), variant: 'danger', onPress: onClose },
    onCancel: () => setIsDiscarding(false),
  };
  const question = isDiscarding ? discardConfirmation : confirmation;

  if (question) {
    return (
      <Sheet
        isOpen
        title={question.title}
        onClose={question.onCancel}
        footer={
          <>
            <Button {...question.action} />
            <Button
              variant="secondary"
              label={t('common.discard.cancel')}
              onPress={question.onCancel}
            />
          </>
        }
      >
        <Text color="textSecondary">{question.message}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={hasUnsavedText ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          {error ? <Notice isAlert tone="red" message={error} /> : null}
          <Button {...action} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
