import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { App } from '@/App';
import { SessionManager } from '@/features/account/SessionManager';
import { navigateTo, navigationRef } from '@/navigation/navigationRef';
import type { Profile } from '@/services/api';

import { ApiStandIn } from './api';
import { createTestServices, type TestServices } from './createTestServices';
import { type SeedRecord, writeFromOtherDevice } from './records';

export interface TestApp {
  api: ApiStandIn;
  services: TestServices;
}

interface RenderOptions {
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  /** Records that the account already has. */
  records?: SeedRecord[];
  /** Runs after sign-in and before the first render, to add routes or adjust the fakes. */
  prepare?: (app: TestApp) => unknown;
}

/** Lets pending promises and the renders that they cause finish. */
export function flushUpdates() {
  return act(
    () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve)),
  );
}

async function mountApp(services: TestServices) {
  render(<App services={services} />);
  // One round each for the session, the user's data and the first sync.
  for (let round = 0; round < 3; round += 1) await flushUpdates();
}

/** Renders the whole app on in-memory services. */
export async function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  const { isSignedIn = true, profile, records = [], prepare } = options;
  const api = new ApiStandIn(profile);
  const services = createTestServices(api);
  for (const record of records) writeFromOtherDevice(api, record);
  if (isSignedIn) await (await SessionManager.open(services)).signIn(api.profile.birthYear);
  await prepare?.({ api, services });
  await mountApp(services);
  return { api, services };
}

/** Closes the app, runs `whileClosed`, and cold-starts the app on the same phone. */
export async function restartApp({ services }: TestApp, whileClosed?: () => unknown) {
  screen.unmount();
  await flushUpdates();
  await whileClosed?.();
  await mountApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  fireEvent.press(await screen.findByRole(platformRole, { name }));
  await flushUpdates();
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens a screen directly, for tests that are not about the way to it. */
export async function openScreen<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigateTo(name, params));
  await flushUpdates();
}

export async function setOnline({ services }: TestApp, isOnline: boolean) {
  act(() => services.connectivity.setOnline(isOnline));
  await flushUpdates();
}
