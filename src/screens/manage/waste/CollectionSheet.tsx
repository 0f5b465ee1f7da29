import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { DateTimeField } from '../../../components/Form/DateTimeField';
import { Field } from '../../../components/Form/Field';
import { FieldError } from '../../../components/Form/FieldError';
import { useSubmit } from '../../../components/Form/useSubmit';
import { useZodForm } from '../../../components/Form/useZodForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { wasteStyles } from '../../../components/wasteStyles';
import { useContainer } from '../../../hooks/useContainer';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { useTime } from '../../../hooks/useTime';
import { useVillageNames } from '../../../hooks/useVillageNames';
import type { WasteCollection } from '../../../services/api/generated';
import { zWasteCollectionInput, zWasteType } from '../../../services/api/generated/zod.gen';

/** A new collection has only its village. */
export type EditedCollection = WasteCollection | Pick<WasteCollection, 'villageId'>;

interface CollectionSheetProps {
  collection: EditedCollection;
  onClose: () => void;
}

export function CollectionSheet({ collection, onClose }: CollectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone, formatDate } = useTime();
  const { portalEditing, toasts } = useContainer();
  const village = useVillageNames([collection.villageId]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const saved = 'id' in collection ? collection : undefined;

  function finishEditing(message: string): void {
    onClose();
    toasts.getState().showSuccess(message);
  }

  const form = useZodForm(zWasteCollectionInput, {
    villageId: collection.villageId,
    date: saved?.date ?? '',
    type: saved?.type ?? 'residual',
  });
  const type = useController({ control: form.control, name: 'type' }).field;
  const { submit, isSubmitting, error } = useSubmit(form, async input => {
    await portalEditing.saveWasteCollection(saved?.id, input);
    finishEditing(t('wasteEditor.saved'));
  });
  const removal = useSheetAction(async (id: string) => {
    await portalEditing.deleteWasteCollection(id);
    finishEditing(t('wasteEditor.removed'));
  });

  if (saved && isConfirmingRemoval) {
    const cancelRemoval = (): void => setIsConfirmingRemoval(false);
    // Not a `ConfirmSheet`: iOS cannot present a second modal while it dismisses this one.
    return (
      <Sheet
        isOpen
        title={t('wasteEditor.removeQuestion')}
        onClose={cancelRemoval}
        footer={
          <>
            {removal.error && <FieldError message={removal.error} />}
            <Button
              variant="danger"
              label={t('wasteEditor.remove')}
              isBusy={removal.isRunning}
              onPress={() => removal.run(saved.id)}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelRemoval} />
          </>
        }
      >
        <Text color="textSecondary">
          {t('wasteEditor.removeMessage', {
            type: t(`waste.types.${saved.type}`),
            date: formatDate(saved.date, 'weekdayAndDate'),
            village,
          })}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      title={t(saved ? 'wasteEditor.editTitle' : 'wasteEditor.addTitle', { village })}
      onClose={onClose}
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
          {saved && (
            <TextButton
              icon="trash-can-outline"
              color="red"
              label={t('wasteEditor.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </>
      }
    >
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        minimumDate={timeZone.toWallClock(now).date}
        label={t('wasteEditor.date')}
      />
      <Field label={t('wasteEditor.type')}>
        <ChipRow
          wraps
          label={t('wasteEditor.type')}
          options={zWasteType.options.map(value => ({
            value,
            label: t(`waste.types.${value}`),
            ...wasteStyles[value],
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
    </Sheet>
  );
}
