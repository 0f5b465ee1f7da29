import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Field } from '../../components/Form/Field';
import { ListRow } from '../../components/ListRow';
import { LocationMap } from '../../components/Map/LocationMap';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Draft } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import { spacing } from '../../theme';
import { PermissionNotice } from './PermissionNotice';
import { SectionAction } from './SectionAction';
import { useDevicePin } from './useDevicePin';
import { usePinPosition } from './usePinPosition';

export function LocationField({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateDraft } = useContainer().compose.drafts.getState();
  const { authorId, pin } = draft;
  const position = usePinPosition(pin);
  const { status, locatePin } = useDevicePin(draft);
  // The answer to a tap scrolls into view; that to the automatic attempt does not.
  const [hasRequestedPosition, setHasRequestedPosition] = useState(false);
  const label = t('compose.location.label');

  if (pin === null) {
    return (
      <Field label={label} labelVariant="section">
        <Card isFlush>
          <ListRow
            icon="map-marker-plus-outline"
            tone="slate"
            title={t('compose.location.add')}
            subtitle={t('compose.location.omitted')}
            onPress={() => updateDraft(authorId, { pin: undefined })}
          />
        </Card>
      </Field>
    );
  }

  function requestPosition(): Promise<void> {
    setHasRequestedPosition(true);
    return locatePin();
  }

  const openMap = (): void => navigation.navigate('PinPicker');
  const fallback = t(pin ? 'compose.location.keepsPin' : 'compose.location.usesCentre');

  return (
    <Field label={label} labelVariant="hidden" isFocused={hasRequestedPosition}>
      <SectionTitle
        title={label}
        trailing={
          <SectionAction
            label={t('compose.location.omit')}
            onPress={() => updateDraft(authorId, { pin: null })}
          />
        }
      />
      <Card
        isFlush
        aria-label={t('compose.location.openMap')}
        onPress={openMap}
        footer={
          <View style={styles.footer}>
            <Text variant="caption" color="textMuted">
              {t(pin ? 'compose.location.placed' : 'compose.location.unplaced')}
            </Text>
            <ButtonRow>
              <Button
                isCompact
                variant="secondary"
                icon="crosshairs-gps"
                label={t('compose.location.locate')}
                isBusy={status === 'locating'}
                onPress={requestPosition}
              />
              <Button
                isCompact
                variant="secondary"
                icon="map-marker-outline"
                label={t('compose.location.move')}
                onPress={openMap}
              />
            </ButtonRow>
          </View>
        }
      >
        <LocationMap
          accessibilityLabel={t('post.location.map')}
          pinLabel={t('post.location.pin')}
          location={position}
          isInteractive={false}
          style={styles.map}
        />
      </Card>
      {status === 'denied' && (
        <PermissionNotice title={t('compose.location.problems.denied')} message={fallback} />
      )}
      {(status === 'unavailable' || status === 'outsideMap') && (
        <Notice
          isAlert
          icon="crosshairs-question"
          title={t(`compose.location.problems.${status}`)}
          message={fallback}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  footer: { gap: spacing.sm, padding: spacing.md },
});
