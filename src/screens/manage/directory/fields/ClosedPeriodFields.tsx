import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { DateTimeField } from '../../../../components/Form/DateTimeField';
import { FieldError } from '../../../../components/Form/FieldError';
import { TextField } from '../../../../components/Form/TextField';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { FieldPair } from '../../portal/FieldPair';
import type { EntryFieldProps } from './EntryFieldProps';

export function ClosedPeriodFields({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'closedPeriods' });
  const periods = useWatch({ control, name: 'closedPeriods' });
  const { errors } = useFormState({ control, name: 'closedPeriods' });
  const listError = errors.closedPeriods?.root ?? errors.closedPeriods;

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t('directoryEditor.closed.title', { number: index + 1 });
        return (
          <Card key={id} contentStyle={styles.period}>
            <View style={styles.header}>
              <Text variant="heading">{title}</Text>
              <IconButton
                icon="trash-can-outline"
                color="textMuted"
                label={t('directoryEditor.removeItem', { name: title })}
                onPress={() => remove(index)}
              />
            </View>
            <FieldPair minFieldWidth={150}>
              <DateTimeField
                control={control}
                name={`closedPeriods.${index}.from`}
                mode="date"
                label={t('directoryEditor.closed.from')}
              />
              <DateTimeField
                control={control}
                name={`closedPeriods.${index}.to`}
                mode="date"
                minimumDate={periods[index]?.from || undefined}
                label={t('directoryEditor.closed.to')}
              />
            </FieldPair>
            <TextField
              control={control}
              name={`closedPeriods.${index}.note`}
              label={t('directoryEditor.closed.note')}
              placeholder={t('directoryEditor.closed.notePlaceholder')}
            />
          </Card>
        );
      })}
      {listError?.message && <FieldError message={listError.message} />}
      <Button
        variant="secondary"
        icon="calendar-remove-outline"
        label={t('directoryEditor.closed.add')}
        onPress={() => append({ from: '', to: '', note: '' }, { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
