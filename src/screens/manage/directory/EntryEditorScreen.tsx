import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardGuard } from '../../../components/Form/DiscardGuard';
import { FieldError } from '../../../components/Form/FieldError';
import { FormScreen } from '../../../components/Form/FormScreen';
import { TextField } from '../../../components/Form/TextField';
import { useSubmit } from '../../../components/Form/useSubmit';
import { useZodForm } from '../../../components/Form/useZodForm';
import { IconButton } from '../../../components/IconButton';
import { createEntrySchema, toEntryFormValues } from '../../../domain/entryForm';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useContainer } from '../../../hooks/useContainer';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { useTime } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/types';
import { zDirectoryEntryInput } from '../../../services/api/generated/zod.gen';
import { CategoryField } from './fields/CategoryField';
import { ClosedPeriodFields } from './fields/ClosedPeriodFields';
import { ContactFields } from './fields/ContactFields';
import { EventFields } from './fields/EventFields';
import { LocationField } from './fields/LocationField';
import { OpeningHoursField } from './fields/OpeningHoursField';

const fields = zDirectoryEntryInput.shape;

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  const { entry, categoryId } = route.params;
  const { t } = useTranslation();
  const { timeZone } = useTime();
  const { portalEditing } = useContainer();
  const closeWithToast = useCloseWithToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const form = useZodForm(
    createEntrySchema(t, timeZone),
    toEntryFormValues(entry ?? { categoryId }, timeZone),
  );
  const { control, formState } = form;
  const { submit, isSubmitting, error } = useSubmit(form, async input => {
    await portalEditing.saveEntry(entry?.id, input);
    closeWithToast(t('directoryEditor.entry.saved'));
  });
  const deletion = useSheetAction(async (id: string) => {
    await portalEditing.deleteEntry(id);
    closeWithToast(t('directoryEditor.entry.deleted'));
  });

  return (
    <FormScreen
      testID="entry-editor"
      title={t(entry ? 'directoryEditor.entry.edit' : 'directoryEditor.entry.new')}
      leading="close"
      actions={
        entry && (
          <IconButton
            icon="trash-can-outline"
            color="red"
            label={t('directoryEditor.entry.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextField control={control} name="name" label={t('directoryEditor.fields.name')} />
      <CategoryField control={control} />
      <TextField
        control={control}
        name="description"
        label={t('directoryEditor.fields.description')}
        maxLength={fields.description.unwrap().maxLength}
        minLineCount={3}
      />
      <OpeningHoursField control={control} />
      <TextField
        control={control}
        name="openingHoursText"
        label={t('directoryEditor.hours.note')}
        placeholder={t('directoryEditor.hours.notePlaceholder')}
      />
      <ClosedPeriodFields control={control} />
      <ContactFields control={control} />
      <LocationField control={control} />
      <EventFields control={control} />
      <DiscardGuard isActive={formState.isDirty && !isSubmitting && !deletion.isRunning} />
      {entry && (
        <ConfirmSheet
          isDestructive
          isOpen={isConfirmingDeletion}
          title={t('directoryEditor.deleteQuestion', { name: entry.name })}
          message={t('directoryEditor.entry.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deletion.isRunning}
          error={deletion.error}
          onConfirm={() => deletion.run(entry.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
