import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '../../../components/Form/DateTimeInput';
import { Field } from '../../../components/Form/Field';
import type { NewsTimes } from '../../../domain/newsForm/newsTimes';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import type { NewsControl } from './useDraftForm';

interface WallClockFieldProps {
  control: NewsControl;
  name: keyof NewsTimes;
  dateLabel: string;
  /** Without it, the field is an optional date and keeps its time. */
  timeLabel?: string;
  hint?: string;
}

/** A date and a time in the municipality's zone, inside a `ListGroup`. */
export function WallClockField({
  control,
  name,
  dateLabel,
  timeLabel,
  hint,
}: WallClockFieldProps): ReactElement {
  const { now, timeZone } = useTime();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.container}>
      <Field ref={ref} label={dateLabel} labelVariant="hidden" hint={hint} error={error?.message}>
        <View style={styles.row}>
          <View style={styles.cell}>
            <DateTimeInput
              mode="date"
              label={dateLabel}
              value={value.date}
              minimumDate={timeZone.toWallClock(now).date}
              isOptional={!timeLabel}
              onChange={date => onChange({ ...value, date })}
            />
          </View>
          {timeLabel && (
            <View style={styles.cell}>
              <DateTimeInput
                mode="time"
                label={timeLabel}
                value={value.time}
                onChange={time => onChange({ ...value, time })}
              />
            </View>
          )}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingBottom: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
