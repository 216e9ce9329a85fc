import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { deviceConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;
  // The service reads no other field of the state.
  listener({ isConnected } as NetInfoState);
}

it.each([
  [false, false],
  [true, true],
  [null, true],
])('maps isConnected %s to isOnline %s before it notifies', (isConnected, expected) => {
  const listener = jest.fn(deviceConnectivity.isOnline);
  deviceConnectivity.subscribe(listener);

  emitState(isConnected);

  expect(listener).toHaveLastReturnedWith(expected);
});

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(addEventListener).mockReturnValue(removeListener);

  deviceConnectivity.subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

it("disables NetInfo's reachability requests to a third party", () => {
  const [configuration] = jest.mocked(configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
