import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '../../../../components/Form/DateTimeInput';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { closesNextDay } from '../../../../domain/openingSlots';
import type { OpeningSlot } from '../../../../services/api/generated';
import { spacing } from '../../../../theme';
import { FieldPair } from '../../portal/FieldPair';

interface SlotInputsProps {
  slot: OpeningSlot;
  onChange: (slot: OpeningSlot) => void;
  onRemove: () => void;
}

export function SlotInputs({ slot, onChange, onRemove }: SlotInputsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.slot}>
      <View style={styles.row}>
        <View style={styles.times}>
          <FieldPair minFieldWidth={100}>
            <DateTimeInput
              mode="time"
              label={t('directoryEditor.hours.opens')}
              value={slot.open}
              onChange={open => onChange({ ...slot, open })}
            />
            <DateTimeInput
              mode="time"
              label={t('directoryEditor.hours.closes')}
              value={slot.close}
              onChange={close => onChange({ ...slot, close })}
            />
          </FieldPair>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('directoryEditor.removeItem', { name: `${slot.open}–${slot.close}` })}
          onPress={onRemove}
        />
      </View>
      {closesNextDay(slot) && (
        <Text variant="caption" color="textMuted">
          {t(
            slot.open === slot.close
              ? 'directoryEditor.hours.allDay'
              : 'directoryEditor.hours.closesNextDay',
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  times: { flex: 1 },
});
