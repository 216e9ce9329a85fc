import { requireNativeModule } from 'expo';

import { deviceBilling } from '../billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function mockNativeModule(nativeModule: object) {
  jest.mocked(requireNativeModule).mockImplementation(() => nativeModule);
}

afterEach(() => jest.useRealTimers());

it.each(['getPrice', 'subscribe', 'restore', 'getEntitlement'] as const)(
  'passes the product id to the native %s',
  async (method) => {
    const nativeMethod = jest.fn(async () => null);
    mockNativeModule({ [method]: nativeMethod });

    await deviceBilling[method]();

    expect(nativeMethod).toHaveBeenCalledWith('app.mossrose.plus.monthly');
  },
);

it.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['refused', 'refused'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('maps the native error code %s to %s', async (nativeCode, expectedCode) => {
  const nativeError = Object.assign(new Error('Rejected.'), { code: nativeCode });
  mockNativeModule({ subscribe: () => Promise.reject(nativeError) });

  await expect(deviceBilling.subscribe()).rejects.toMatchObject({ code: expectedCode });
});

it('reports the store as unavailable in a runtime without the native module', async () => {
  jest.mocked(requireNativeModule).mockImplementation(() => {
    throw new Error('Cannot find native module.');
  });

  await expect(deviceBilling.getPrice()).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out a price query that never settles', async () => {
  jest.useFakeTimers();
  mockNativeModule({ getPrice: () => new Promise(jest.fn()) });

  const price = deviceBilling.getPrice();
  jest.runAllTimers();

  await expect(price).rejects.toMatchObject({ code: 'timeout' });
});
