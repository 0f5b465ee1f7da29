import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { ChoiceSheet } from './ChoiceSheet';

function renderSheet() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const options = [{ value: 'de', label: 'Deutsch' }];
  renderWithContainer(
    <ChoiceSheet isOpen title="Language" options={options} value={undefined} {...handlers} />,
  );
  return handlers;
}

it('closes with the chosen value', () => {
  const { onChange, onClose } = renderSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(onChange).toHaveBeenCalledWith('de');
  expect(onClose).toHaveBeenCalled();
});

it("closes without a choice on Android's back button", () => {
  const { onChange, onClose } = renderSheet();

  fireEvent(screen.getByRole('heading', { name: 'Language' }), 'requestClose');

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
