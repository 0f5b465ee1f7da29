import { buildEntry } from '../../../../test/builders/directory';
import { listContactLinks } from './listContactLinks';

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'tel:0555'])(
  'omits the website %s',
  website => {
    expect(listContactLinks(buildEntry({ website }))).toEqual([]);
  },
);

it('does not turn part of an e-mail address into a header', () => {
  const [link] = listContactLinks(buildEntry({ email: 'shop?subject=x@example.org' }));
  expect(link?.url).toBe('mailto:shop%3Fsubject%3Dx@example.org');
});
