import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

function getStateFor(netInfoState: object) {
  (NetInfo.fetch as jest.Mock).mockResolvedValue(netInfoState);
  return createNativeNetwork('https://belfry.example').getState();
}

it("probes the municipality's server on both systems", () => {
  createNativeNetwork('https://belfry.example');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://belfry.example/health',
    useNativeReachability: false,
  });
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps link %s and probe %s to connected %s',
  async (isConnected, isInternetReachable, expected) => {
    const actual = await getStateFor({ isConnected, isInternetReachable, details: null });

    expect(actual.isConnected).toBe(expected);
  },
);

it.each([
  [{ isConnectionExpensive: false }, false],
  [{ isConnectionExpensive: true }, true],
  [null, true],
])('maps the details %j to metered %s', async (details, expected) => {
  const actual = await getStateFor({ isConnected: true, details });

  expect(actual.isMetered).toBe(expected);
});
