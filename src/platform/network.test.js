import { addEventListener, configure } from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('network', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);

    addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it("turns off NetInfo's requests to a third party", () => {
    network.subscribe(jest.fn());

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
