import { parseDeepLink } from './parseDeepLink';
import type { FeatureRoutes } from './types';

const features: FeatureRoutes[] = [
  {
    screens: {
      Browser: { component: () => null, path: 'pages/:title' },
      SignIn: { component: () => null },
    },
  },
];

it('finds the screen and the parameters of a path', () => {
  const expected = { name: 'Browser', params: { title: 'rules' } };

  expect(parseDeepLink('belfry://pages/rules', features)).toMatchObject(expected);
});

it.each(['belfry://unknown/1', 'belfry://SignIn', 'belfry://', 'https://example.org/pages/rules'])(
  'ignores %s',
  url => {
    expect(parseDeepLink(url, features)).toBeUndefined();
  },
);
