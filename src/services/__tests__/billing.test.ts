import { requireNativeModule } from 'expo';

import { deviceBilling } from '../billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function mockNativeModule(nativeModule: object) {
  jest.mocked(requireNativeModule).mockImplementation(() => nativeModule);
}

afterEach(() => jest.useRealTimers());

test.each(['getPrice', 'subscribe', 'restore', 'getEntitlement'] as const)(
  '%s passes the product id to the native module',
  async (method) => {
    const nativeMethod = jest.fn(async () => null);
    mockNativeModule({ [method]: nativeMethod });

    await deviceBilling[method]();

    expect(nativeMethod).toHaveBeenCalledWith('app.mossrose.plus.monthly');
  },
);

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['refused', 'refused'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('the native error code %s becomes %s', async (nativeCode, expectedCode) => {
  const nativeError = Object.assign(new Error('Rejected.'), { code: nativeCode });
  mockNativeModule({ subscribe: () => Promise.reject(nativeError) });

  await expect(deviceBilling.subscribe()).rejects.toMatchObject({ code: expectedCode });
});

test('the store is unavailable in a runtime without the native module', async () => {
  jest.mocked(requireNativeModule).mockImplementation(() => {
    throw new Error('Cannot find native module.');
  });

  await expect(deviceBilling.getPrice()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a price query that never settles times out', async () => {
  jest.useFakeTimers();
  mockNativeModule({ getPrice: () => new Promise(jest.fn()) });

  const price = deviceBilling.getPrice();
  jest.runAllTimers();

  await expect(price).rejects.toMatchObject({ code: 'timeout' });
});
