import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { LinkedText } from './LinkedText';

it('opens a tapped phone number', () => {
  const onOpenLink = jest.fn();
  renderWithContainer(<LinkedText text="Call 0555 0142." onOpenLink={onOpenLink} />);

  fireEvent.press(screen.getByRole('link', { name: '0555 0142' }));

  expect(onOpenLink).toHaveBeenCalledWith('tel:05550142');
});

it('shows a web address without its scheme and opens it in full', () => {
  const onOpenLink = jest.fn();
  renderWithContainer(<LinkedText text="See https://example.org/fair." onOpenLink={onOpenLink} />);

  fireEvent.press(screen.getByRole('link', { name: 'example.org/fair' }));

  expect(onOpenLink).toHaveBeenCalledWith('https://example.org/fair');
});
