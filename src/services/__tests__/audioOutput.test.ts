import { requireOptionalNativeModule } from 'expo';

import { deviceAudioOutput } from '../audioOutput';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function mockNativeModule() {
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));
  jest.mocked(requireOptionalNativeModule).mockReturnValue({ addListener });
  return { addListener, remove };
}

it('listens to the native disconnect event', () => {
  const { addListener } = mockNativeModule();
  const listener = jest.fn();

  deviceAudioOutput.subscribeToDisconnect(listener);

  expect(addListener).toHaveBeenCalledWith('onDisconnect', listener);
});

it('removes the native listener on unsubscribe', () => {
  const { remove } = mockNativeModule();
  const unsubscribe = deviceAudioOutput.subscribeToDisconnect(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

it('accepts a listener in a runtime without the native module', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  const unsubscribe = deviceAudioOutput.subscribeToDisconnect(jest.fn());

  expect(unsubscribe).not.toThrow();
});
