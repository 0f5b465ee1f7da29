import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../../components/Form/DateTimeField';
import { ListGroup } from '../../../../components/ListGroup';
import { SectionTitle } from '../../../../components/SectionTitle';
import { SwitchRow } from '../../../../components/SwitchRow';
import { FieldPair } from '../../portal/FieldPair';
import type { EntryFieldProps } from './EntryFieldProps';

export function EventFields({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useController({ control, name: 'event.isEnabled' }).field;
  const allDay = useController({ control, name: 'event.allDay' }).field;
  const startDate = useWatch({ control, name: 'event.start' });

  return (
    <>
      <SectionTitle title={t('directoryEditor.event.title')} />
      <ListGroup>
        <SwitchRow
          icon="calendar-star"
          tone="violet"
          title={t('directoryEditor.event.isEvent')}
          subtitle={t('directoryEditor.event.hint')}
          value={isEnabled.value}
          onChange={isEnabled.onChange}
        />
        {isEnabled.value && (
          <SwitchRow
            icon="white-balance-sunny"
            title={t('directoryEditor.event.allDay')}
            value={allDay.value}
            onChange={allDay.onChange}
          />
        )}
      </ListGroup>
      {isEnabled.value && (
        <>
          <FieldPair>
            <DateTimeField
              control={control}
              name="event.start"
              mode="date"
              label={t('directoryEditor.event.startDate')}
            />
            {!allDay.value && (
              <DateTimeField
                control={control}
                name="event.startTime"
                mode="time"
                label={t('directoryEditor.event.startTime')}
              />
            )}
          </FieldPair>
          <DateTimeField
            isOptional
            control={control}
            name="event.end"
            mode="date"
            minimumDate={startDate || undefined}
            label={t('directoryEditor.event.endDate')}
            hint={t('directoryEditor.event.endDateHint')}
          />
          {!allDay.value && (
            <DateTimeField
              isOptional
              control={control}
              name="event.endTime"
              mode="time"
              label={t('directoryEditor.event.endTime')}
            />
          )}
        </>
      )}
    </>
  );
}
