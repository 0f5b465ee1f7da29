import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { ChipRow } from './ChipRow';

const options = [
  { value: 'all', label: 'All' },
  { value: 'jobs', label: 'Jobs', isNew: true },
];

it('reports the pressed option', () => {
  const onChange = jest.fn();
  renderWithContainer(<ChipRow label="Topic" options={options} value="all" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('jobs');
});

it('tells screen readers which option is new', () => {
  renderWithContainer(<ChipRow label="Topic" options={options} value="all" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Jobs, new' })).toBeOnTheScreen();
});
