import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { Picture } from './Picture';

function failImage(): void {
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

function getShownSource(): unknown {
  return screen.UNSAFE_getByType(Image).props.source;
}

it('shows the fallback when the picture fails', () => {
  renderWithContainer(<Picture uri="full.jpg" fallbackUri="thumbnail.jpg" />);

  failImage();

  expect(getShownSource()).toEqual({ uri: 'thumbnail.jpg' });
});

it('loads a new picture after the previous one failed', () => {
  renderWithContainer(<Picture uri="first.jpg" />);
  failImage();

  screen.rerender(<Picture uri="second.jpg" />);

  expect(getShownSource()).toEqual({ uri: 'second.jpg' });
});
