import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { FieldError } from '../../../../components/Form/FieldError';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import {
  copyToWeekdays,
  createNextSlot,
  hasOverlappingSlots,
  listDaySlots,
  replaceDaySlots,
} from '../../../../domain/openingSlots';
import type { OpeningSlot } from '../../../../services/api/generated';
import { SlotInputs } from './SlotInputs';

/** Seven days of this many slots stay within the API's limit for a week. */
const MAX_DAY_SLOT_COUNT = 6;

interface DaySlotsSheetProps {
  dayName: string;
  weekday: number;
  /** The whole week. Every change goes to `onChange` at once, so closing the sheet loses nothing. */
  slots: OpeningSlot[];
  onChange: (slots: OpeningSlot[]) => void;
  onClose: () => void;
}

export function DaySlotsSheet({
  dayName,
  weekday,
  slots,
  onChange,
  onClose,
}: DaySlotsSheetProps): ReactElement {
  const { t } = useTranslation();
  const daySlots = listDaySlots(slots, weekday);

  const setDaySlots = (newSlots: OpeningSlot[]): void =>
    onChange(replaceDaySlots(slots, [weekday], newSlots));

  function copyAndClose(): void {
    onChange(copyToWeekdays(slots, weekday));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={dayName}
      onClose={onClose}
      footer={
        <>
          {daySlots.length > 0 && (
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('directoryEditor.hours.copyToWeekdays')}
              onPress={copyAndClose}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {daySlots.length === 0 && (
        <Text color="textSecondary">{t('directoryEditor.hours.noSlots')}</Text>
      )}
      {daySlots.map((slot, index) => (
        <SlotInputs
          key={index}
          slot={slot}
          onChange={newSlot => setDaySlots(daySlots.map(old => (old === slot ? newSlot : old)))}
          onRemove={() => setDaySlots(daySlots.filter(old => old !== slot))}
        />
      ))}
      {hasOverlappingSlots(daySlots) && <FieldError message={t('directoryEditor.hours.overlap')} />}
      {daySlots.length < MAX_DAY_SLOT_COUNT && (
        <TextButton
          icon="plus"
          label={t('directoryEditor.hours.addSlot')}
          onPress={() => setDaySlots([...daySlots, createNextSlot(slots, weekday)])}
          style={styles.addButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
});
