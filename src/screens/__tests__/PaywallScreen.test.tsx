import { screen, waitFor } from '@testing-library/react-native';

import { BillingError } from '@/services/billing';
import { changeAppState } from '@test/appState';
import { openScreen, pressControl, renderApp, restartApp, type TestApp } from '@test/renderApp';
import { failRoute } from '@test/routeFailures';
import { addSubscriptionRoute, SUBSCRIPTION_ROUTE } from '@test/subscription';

const SUBSCRIBED_TITLE = 'Plus is yours.';
const PURCHASE = { proof: 'active', willRenew: true };

async function openPaywall(prepare?: (app: TestApp) => unknown) {
  const app = await renderApp({
    prepare: (preparedApp) => {
      addSubscriptionRoute(preparedApp.api);
      prepare?.(preparedApp);
    },
  });
  await openScreen('Paywall');
  return app;
}

it('shows the renewal date after subscribing', async () => {
  await openPaywall();

  await pressControl('Subscribe');

  expect(await screen.findByText(/Renews on 2 February/)).toBeOnTheScreen();
});

it('does not claim that a cancelled subscription renews', async () => {
  await openPaywall(({ services }) => {
    services.billing.entitlement = { ...PURCHASE, willRenew: false };
  });

  expect(await screen.findByText(/Yours until 2 February/)).toBeOnTheScreen();
});

it('loads the price on a retry after the store was unavailable', async () => {
  await openPaywall(({ services }) =>
    services.billing.getPrice.mockRejectedValueOnce(new BillingError('unavailable')),
  );

  await pressControl('Try again');

  expect(screen.getByText('£4.99 a month')).toBeOnTheScreen();
});

it('confirms a purchase that the server missed without a second payment', async () => {
  const { api, services } = await openPaywall();
  failRoute(api, SUBSCRIPTION_ROUTE);
  await pressControl('Subscribe');
  addSubscriptionRoute(api);

  await pressControl('Confirm my purchase');

  expect(await screen.findByText(SUBSCRIBED_TITLE)).toBeOnTheScreen();
  expect(services.billing.subscribe).toHaveBeenCalledTimes(1);
});

it('applies a pending purchase on the first foreground after its approval', async () => {
  const { services } = await openPaywall();
  services.billing.subscribe.mockRejectedValue(new BillingError('pending'));
  await pressControl('Subscribe');
  services.billing.entitlement = PURCHASE;

  await changeAppState('active');

  expect(await screen.findByText(SUBSCRIBED_TITLE)).toBeOnTheScreen();
});

it('checks the entitlement when it closes', async () => {
  const { api, services } = await openPaywall();
  services.billing.entitlement = PURCHASE;

  await pressControl('Close');

  await waitFor(() => expect(api.profile.isSubscriber).toBe(true));
});

it('keeps the last known entitlement after an offline launch', async () => {
  const app = await openPaywall();
  await pressControl('Subscribe');

  await restartApp(app, () => app.services.connectivity.setOnline(false));
  await openScreen('Paywall');

  expect(screen.getByText(SUBSCRIBED_TITLE)).toBeOnTheScreen();
});
