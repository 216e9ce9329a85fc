import { SessionManager } from '@/features/account/SessionManager';
import { openUserData } from '@/features/sync/openUserData';
import { BillingError } from '@/services/billing';
import { ApiStandIn, StandInError } from '@test/api';
import { createTestServices } from '@test/createTestServices';
import { failRoute } from '@test/routeFailures';
import {
  ACTIVE_PROFILE,
  addSubscriptionRoute,
  LAPSED_PROFILE,
  SUBSCRIPTION_ROUTE,
} from '@test/subscription';

import { refreshEntitlement, sendWithProofRetry } from '../entitlement';
import { runCheckout } from '../runCheckout';

const PAID_ROUTE = 'POST /reflections';

/** A phone that last saw an active subscription, whose paid period has since ended on the server. */
async function openSubscriberDevice(proof: string | null) {
  const api = new ApiStandIn(ACTIVE_PROFILE);
  addSubscriptionRoute(api);
  api.routes[PAID_ROUTE] = () => {
    if (!api.profile.isSubscriber) throw new StandInError(402, 'subscription_required');
    return 'reflection';
  };
  const services = createTestServices(api);
  const { billing } = services;
  billing.entitlement = proof === null ? null : { proof, willRenew: true };
  const session = await SessionManager.open(services);
  await session.signIn(api.profile.birthYear);
  const { localData } = await openUserData({ services, api: session.api, userId: api.profile.id });
  Object.assign(api.profile, LAPSED_PROFILE);

  const dependencies = { billing, session, localData };
  const sendPaidRequest = () =>
    sendWithProofRetry(dependencies, () => session.api.post('/reflections'));
  return { ...dependencies, api, sendPaidRequest };
}

describe('sendWithProofRetry', () => {
  it('repeats the request after a renewal', async () => {
    const { sendPaidRequest } = await openSubscriberDevice('active');

    await expect(sendPaidRequest()).resolves.toMatchObject({ data: 'reflection' });
  });

  it('repeats the request only once', async () => {
    const { api, sendPaidRequest } = await openSubscriberDevice('active');
    api.routes[SUBSCRIPTION_ROUTE] = () => ACTIVE_PROFILE;

    await expect(sendPaidRequest()).rejects.toMatchObject({ status: 402 });

    expect(api.listRequests(PAID_ROUTE)).toHaveLength(2);
  });

  it.each(['expired', null])('marks the profile as lapsed with the proof %s', async (proof) => {
    const { session, sendPaidRequest } = await openSubscriberDevice(proof);

    await expect(sendPaidRequest()).rejects.toMatchObject({ status: 402 });

    expect(session.state.getState().profile).toMatchObject(LAPSED_PROFILE);
  });

  it('reports a store failure as the 402', async () => {
    const { billing, sendPaidRequest } = await openSubscriberDevice('active');
    billing.getEntitlement.mockRejectedValue(new BillingError('unavailable'));

    await expect(sendPaidRequest()).rejects.toMatchObject({ status: 402 });
  });

  it('does not query the store after another error', async () => {
    const { api, billing, sendPaidRequest } = await openSubscriberDevice('active');
    api.isTokenExpired = true;

    await expect(sendPaidRequest()).rejects.toMatchObject({ status: 401 });

    expect(billing.getEntitlement).not.toHaveBeenCalled();
  });
});

it('sends no proof from a phone without a purchase', async () => {
  const device = await openSubscriberDevice(null);

  await refreshEntitlement(device);

  expect(device.api.listRequests(SUBSCRIPTION_ROUTE)).toEqual([]);
});

describe('runCheckout', () => {
  it.each([
    ['restore', true],
    ['subscribe', false],
    ['getEntitlement', false],
  ] as const)('maps the method %s to isRestore %s', async (method, isRestore) => {
    const device = await openSubscriberDevice('active');

    await runCheckout(device, method);

    expect(device.api.listRequests(SUBSCRIPTION_ROUTE)).toMatchObject([{ body: { isRestore } }]);
  });

  it.each(['expired', null])(
    'finds no subscription when it restores the proof %s',
    async (proof) => {
      const device = await openSubscriberDevice(proof);

      expect(await runCheckout(device, 'restore')).toBe('noSubscription');
    },
  );

  it('leaves the purchase unconfirmed after a store failure while confirming', async () => {
    const device = await openSubscriberDevice('active');
    device.billing.getEntitlement.mockRejectedValue(new BillingError('timeout'));

    expect(await runCheckout(device, 'getEntitlement')).toBe('unconfirmed');
  });

  it.each([
    [409, 'purchase_in_use', 'purchaseInUse'],
    [422, 'invalid_proof', 'invalidProof'],
    [503, 'store_unavailable', 'unconfirmed'],
  ])('maps the response %i %s to %s', async (status, code, expectedFailure) => {
    const device = await openSubscriberDevice(null);
    failRoute(device.api, SUBSCRIPTION_ROUTE, new StandInError(status, code));

    expect(await runCheckout(device, 'subscribe')).toBe(expectedFailure);
  });
});
