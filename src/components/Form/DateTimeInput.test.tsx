import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../../test/renderWithContainer';
import { DateTimeInput } from './DateTimeInput';

it('reports the date that the picker confirms', () => {
  const onChange = jest.fn();
  renderWithContainer(<DateTimeInput mode="date" label="Start" value="" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start: Choose a date' }));

  fireEvent(screen.getByLabelText('Start'), 'confirm', '2027-01-31');

  expect(onChange).toHaveBeenCalledWith('2027-01-31');
});

it('empties an optional value', () => {
  const onChange = jest.fn();
  renderWithContainer(
    <DateTimeInput isOptional mode="time" label="End" value="18:00" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear End' }));

  expect(onChange).toHaveBeenCalledWith('');
});
