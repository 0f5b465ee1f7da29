import { findPhoneNumbers } from './phoneNumbers';

it.each([
  ['Call 0555 0142.', 'tel:05550142'],
  ['Tel.: 09203/993-0', 'tel:092039930'],
  ['Office (09203) 99 30 12, mornings', 'tel:09203993012'],
  ['+49 (0) 9203 9930', 'tel:+4992039930'],
  ['Mobile 01711234567', 'tel:01711234567'],
  ['Ring 0555 0142 10:00 to 12:00', 'tel:05550142'],
  ['In an emergency, call 112.', 'tel:112'],
])('finds the number in "%s"', (text, expected) => {
  const actual = findPhoneNumbers(text).map(match => match.href);

  expect(actual).toEqual([expected]);
});

it.each([
  '01.02.2027',
  '01/02/2027',
  '01-02-2027',
  '2027-01-02',
  '08:00-12:00',
  '08.00 - 12.00',
  '1 000 000 000 €',
  '0,50 € or 1.050.000 EUR',
  '01067 Dresden',
  'DE89 3704 0044 0532 0130 00',
  '112 residents came',
])('finds no number in "%s"', text => {
  expect(findPhoneNumbers(text)).toEqual([]);
});
