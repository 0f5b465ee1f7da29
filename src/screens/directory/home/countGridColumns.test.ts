import { countGridColumns } from './countGridColumns';

it.each([
  ['a common phone', 374, 13, 4],
  ['a narrow phone', 304, 13, 3],
  ['text at 200 %', 374, 26, 2],
  ['a word wider than the grid', 150, 26, 1],
])('fits the longest word for %s', (_, gridWidth, fontSize, expected) => {
  expect(countGridColumns(['Online services', 'Volunteering'], gridWidth, fontSize)).toBe(expected);
});
