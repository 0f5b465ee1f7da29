import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Input } from '../../../components/Form/Input';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { FormAttachment } from '../../../domain/newsForm/NewsForm';
import { zAttachmentInput } from '../../../services/api/generated/zod.gen';
import { formatFileSize } from '../../../utils/formatFileSize';

interface AttachmentListProps {
  attachments: FormAttachment[];
  onChange: (attachments: FormAttachment[]) => void;
}

export function AttachmentList({ attachments, onChange }: AttachmentListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [renamedId, setRenamedId] = useState<string>();
  const renamedAttachment = attachments.find(({ id }) => id === renamedId);
  const closeSheet = (): void => setRenamedId(undefined);

  function renameAttachment(name: string): void {
    onChange(attachments.map(file => (file.id === renamedId ? { ...file, name } : file)));
  }

  return (
    <>
      <ListGroup>
        {attachments.map(({ id, name, size }) => (
          <ListRow
            key={id}
            icon="file-pdf-box"
            tone="red"
            title={name.trim() || t('manage.news.untitled')}
            subtitle={t('news.attachment.details', { size: formatFileSize(size, i18n.language) })}
            onPress={() => setRenamedId(id)}
            control={
              <IconButton
                icon="trash-can-outline"
                color="textMuted"
                label={t('newsEditor.attachment.remove', { name })}
                onPress={() => onChange(attachments.filter(file => file.id !== id))}
              />
            }
          />
        ))}
      </ListGroup>
      {renamedAttachment && (
        <Sheet
          isOpen
          title={t('newsEditor.attachment.rename')}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Input
            label={t('newsEditor.attachment.name')}
            value={renamedAttachment.name}
            maxLength={zAttachmentInput.shape.name.maxLength}
            onChangeText={renameAttachment}
          />
        </Sheet>
      )}
    </>
  );
}
