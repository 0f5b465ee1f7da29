import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { SwitchRow } from './SwitchRow';

it('toggles on a press anywhere in the row', () => {
  const onChange = jest.fn();
  renderWithContainer(<SwitchRow title="News" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'News', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
