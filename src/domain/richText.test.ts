import { parseRichText } from './richText';

function getHrefs(text: string): string[] {
  return parseRichText(text).flatMap(block => block.spans.flatMap(span => span.href ?? []));
}

it('starts a paragraph at a blank line and keeps a single line break', () => {
  const expected = [{ spans: [{ text: 'One\nTwo' }] }, { spans: [{ text: 'Three' }] }];

  expect(parseRichText('One\r\nTwo\r\n\r\nThree\n')).toEqual(expected);
});

it('reads dashes and numbers as list markers', () => {
  const actual = parseRichText('Bring:\n- cups\n2. plates\nThanks').map(block => block.marker);

  expect(actual).toEqual([undefined, '•', '2.', undefined]);
});

it('links web addresses, e-mail addresses and phone numbers in order', () => {
  const actual = getHrefs('Call 0555 0142, see www.example.org or write to anna@example.org.');

  expect(actual).toEqual(['tel:05550142', 'https://www.example.org', 'mailto:anna@example.org']);
});

it('does not link digits inside a web address separately', () => {
  expect(getHrefs('https://example.org/?id=05550142')).toEqual([
    'https://example.org/?id=05550142',
  ]);
});

it('leaves other schemes as text', () => {
  expect(getHrefs('file:///data/notes and ftp://example.org')).toEqual([]);
});

it('keeps all text around links', () => {
  const expected = '(See example.org), or call 0555 0142 😀';

  const actual = parseRichText(expected).flatMap(block => block.spans.map(span => span.text));

  expect(actual.join('')).toBe(expected);
});
