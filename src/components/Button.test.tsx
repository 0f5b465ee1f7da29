import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { Button } from './Button';

it('ignores presses while it is busy', () => {
  const onPress = jest.fn();
  renderWithContainer(<Button label="Save" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
