import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { Gallery } from './Gallery';

const images = [
  { uri: 'market.jpg', description: 'The market' },
  { uri: 'bridge.jpg', description: 'The bridge' },
];

it('moves to the next picture', () => {
  renderWithContainer(<Gallery images={images} onClose={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next picture' }));

  expect(screen.getByRole('img', { name: 'The bridge' })).toBeOnTheScreen();
});

it('shows the next picture without the zoom of the previous one', () => {
  renderWithContainer(<Gallery images={images} onClose={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  fireEvent.press(screen.getByRole('button', { name: 'Next picture' }));

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
