import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { tileManifest } from '../../config/tileManifest';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';
import { useDraft } from './useDraft';
import { usePinPosition } from './usePinPosition';

/** Each move is saved to the draft at once, so going back loses nothing. */
export function PinPickerScreen({ navigation }: ScreenProps<'PinPicker'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { adapters, compose } = useContainer();
  const { Map } = adapters.components;
  const { updateDraft } = compose.drafts.getState();
  const draft = useDraft();
  const position = usePinPosition(draft?.pin);
  // The camera stays where it is while the pin moves.
  const [center] = useState(position);

  return (
    <Screen testID="pin-picker" background="surface">
      <ScreenHeader title={t('compose.location.label')} />
      <Map
        isInteractive
        accessibilityLabel={t('compose.location.map')}
        center={center}
        zoom={tileManifest.maxZoom}
        movablePin={{
          position,
          label: t('post.location.pin'),
          color: colors.danger,
          onChange: newPosition =>
            draft &&
            updateDraft(draft.authorId, { pin: { position: newPosition, source: 'manual' } }),
        }}
        style={styles.map}
      />
      <BottomBar>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('compose.location.mapHint')}
        </Text>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
