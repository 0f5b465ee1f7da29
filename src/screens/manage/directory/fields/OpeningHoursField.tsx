import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../../components/Form/Field';
import { ListGroup } from '../../../../components/ListGroup';
import { listDaySlots } from '../../../../domain/openingSlots';
import { addDays } from '../../../../domain/wallClock';
import { useTime } from '../../../../hooks/useTime';
import { DayRow } from './DayRow';
import { DaySlotsSheet } from './DaySlotsSheet';
import type { EntryFieldProps } from './EntryFieldProps';

/** Any Sunday, from which the names of the weekdays are formatted. */
const REFERENCE_SUNDAY = '2023-01-01';
const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

export function OpeningHoursField({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTime();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const {
    field: { ref, value: slots, onChange },
    fieldState: { error },
  } = useController({ control, name: 'openingHours' });

  const formatWeekday = (weekday: number): string =>
    formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday');

  return (
    <Field
      ref={ref}
      label={t('directoryEditor.fields.opening_hours')}
      labelVariant="section"
      hint={slots.length === 0 ? t('directoryEditor.hours.hint') : undefined}
      error={error?.message}
    >
      <ListGroup>
        {MONDAY_TO_SUNDAY.map(weekday => (
          <DayRow
            key={weekday}
            dayName={formatWeekday(weekday)}
            daySlots={listDaySlots(slots, weekday)}
            emptyText={t(
              slots.length === 0 ? 'directoryEditor.hours.notSet' : 'directoryEditor.hours.closed',
            )}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </ListGroup>
      {editedWeekday !== undefined && (
        <DaySlotsSheet
          dayName={formatWeekday(editedWeekday)}
          weekday={editedWeekday}
          slots={slots}
          onChange={onChange}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </Field>
  );
}
