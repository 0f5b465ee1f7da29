import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { LinkedText } from './LinkedText';

it('opens a tapped phone number', () => {
  const onOpenLink = jest.fn();
  renderWithContainer(<LinkedText text="Call 0555 0142." onOpenLink={onOpenLink} />);

  fireEvent.press(screen.getByRole('link', { name: '0555 0142' }));

  expect(onOpenLink).toHaveBeenCalledWith('tel:05550142');
});
