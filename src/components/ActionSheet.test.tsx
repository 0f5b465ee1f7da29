import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { finishModalDismissal } from '../../test/finishModalDismissal';
import { renderWithContainer } from '../../test/renderWithContainer';
import { ActionSheet } from './ActionSheet';

function Menu({ onPress }: { onPress: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ title: 'Take a photo', onPress }];
  return (
    <ActionSheet isOpen={isOpen} title="Add" actions={actions} onClose={() => setIsOpen(false)} />
  );
}

function chooseAction(system: 'ios' | 'android'): jest.Mock {
  jest.replaceProperty(Platform, 'OS', system);
  const onPress = jest.fn();
  renderWithContainer(<Menu onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  return onPress;
}

it('runs the action at once on Android', () => {
  expect(chooseAction('android')).toHaveBeenCalledTimes(1);
});

it('defers the action while iOS still presents the sheet', () => {
  expect(chooseAction('ios')).not.toHaveBeenCalled();
});

it('runs the action once iOS has dismissed the sheet', () => {
  const onPress = chooseAction('ios');

  finishModalDismissal();

  expect(onPress).toHaveBeenCalledTimes(1);
});
