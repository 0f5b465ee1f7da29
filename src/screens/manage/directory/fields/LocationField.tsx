import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { tileManifest } from '../../../../config/tileManifest';
import { getBoundsCenter, isWithinBounds } from '../../../../domain/geography';
import { useContainer } from '../../../../hooks/useContainer';
import { useMunicipality } from '../../../../hooks/useMunicipality';
import { useTheme } from '../../../../theme';
import type { EntryFieldProps } from './EntryFieldProps';

export function LocationField({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Map } = useContainer().adapters.components;
  const defaultPosition = useMunicipality()?.centre ?? getBoundsCenter(tileManifest.bounds);
  const { value, onChange } = useController({ control, name: 'location' }).field;
  // The camera would follow each move of the pin if `center` changed with it.
  const [center] = useState(value ?? defaultPosition);

  if (!value) {
    return (
      <Button
        variant="secondary"
        icon="map-marker-plus-outline"
        label={t('directoryEditor.pin.add')}
        onPress={() => onChange(center)}
      />
    );
  }
  const isOnMap = isWithinBounds(value, tileManifest.bounds);

  return (
    <>
      <SectionTitle
        title={t('directoryEditor.pin.title')}
        trailing={
          <TextButton label={t('directoryEditor.pin.remove')} onPress={() => onChange(null)} />
        }
      />
      <Card isFlush>
        <Map
          isInteractive
          accessibilityLabel={t('directoryEditor.pin.map')}
          center={center}
          zoom={tileManifest.maxZoom}
          movablePin={{
            position: value,
            label: t('directoryEditor.pin.title'),
            color: colors.danger,
            onChange,
          }}
          style={styles.map}
        />
      </Card>
      <Text variant="caption" color="textMuted">
        {t(isOnMap ? 'map.movePinHint' : 'directoryEditor.pin.outsideMap')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
