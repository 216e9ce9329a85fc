import type { SubscriptionUpdate } from '@/services/api';

import type { ApiStandIn } from './api';

export const SUBSCRIPTION_ROUTE = 'PUT /me/subscription';
export const ACTIVE_PROFILE = { isSubscriber: true, subscriptionExpiresAt: '2027-02-02T12:00:00' };
export const LAPSED_PROFILE = { isSubscriber: false, subscriptionExpiresAt: '2027-01-02T12:00:00' };

/** Makes `api` treat the proof `active` as a paid period and any other as an expired one. */
export function addSubscriptionRoute(api: ApiStandIn) {
  api.routes[SUBSCRIPTION_ROUTE] = ({ body }) => {
    // The stand-in leaves `body` untyped. The app builds it from this generated type.
    const { proof } = body as SubscriptionUpdate;
    return Object.assign(api.profile, proof === 'active' ? ACTIVE_PROFILE : LAPSED_PROFILE);
  };
}
