import { openUserData, type UserData } from '@/features/sync/openUserData';
import { createApiClient } from '@/services/api';

import { ApiStandIn } from './api';
import { createTestServices } from './createTestServices';

const openedUserData: UserData[] = [];

export function closeDevices() {
  return Promise.all(openedUserData.splice(0).map((userData) => userData.close()));
}

afterEach(closeDevices);

/** A phone's store and running sync engine, without screens. Pass its `services` to restart it. */
export async function openDevice(api = new ApiStandIn(), services = createTestServices(api)) {
  const apiClient = createApiClient(services, {
    getToken: () => 'token',
    onTokenRejected: jest.fn(),
  });
  const userData = await openUserData({ services, api: apiClient, userId: api.profile.id });
  userData.syncEngine.start();
  openedUserData.push(userData);
  return { ...userData, api, apiClient, services };
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;
