import { getLinkKind, getWebHost } from './links';

it.each([
  ['https://Example.org:8443/a?b#c', 'example.org'],
  ['https://townhall.example.org@example.net/', 'example.net'],
  ['https://example.net\\@townhall.example.org/', 'example.net'],
])('reads the host that %s really leads to', (url, expected) => {
  expect(getWebHost(url)).toBe(expected);
});

it.each(['javascript:alert(1)', 'file:///data', 'intent://scan', 'ftp://example.org', 'https://'])(
  'does not open %s',
  url => {
    expect(getLinkKind(url)).toBeNull();
  },
);
