import { type AxiosAdapter, AxiosError } from 'axios';

import type { Services } from '@/services/Services';

import type { ApiStandIn } from './api';
import { FakeAudioOutput } from './fakes/FakeAudioOutput';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeClock } from './fakes/FakeClock';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeMediaPermissions } from './fakes/FakeMediaPermissions';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakePhotos } from './fakes/FakePhotos';
import { FakeScreenLock } from './fakes/FakeScreenLock';
import { MemoryFiles } from './fakes/MemoryFiles';
import { MemoryStorage } from './fakes/MemoryStorage';
import { MemorySharing } from '../dev/standIns/MemorySharing';
import { SocketStandIn } from '../dev/standIns/SocketStandIn';

/** One phone, in memory, that talks to `api`. */
export function createTestServices(api: ApiStandIn) {
  const connectivity = new FakeConnectivity();
  const httpAdapter: AxiosAdapter = (config) =>
    connectivity.isOnline()
      ? api.httpAdapter(config)
      : Promise.reject(new AxiosError('The device is offline.', AxiosError.ERR_NETWORK, config));

  return {
    apiUrl: 'https://api.test',
    httpAdapter,
    audioOutput: new FakeAudioOutput(),
    billing: new FakeBilling(),
    clock: new FakeClock(),
    DateTimePicker: FakeDateTimePicker,
    files: new MemoryFiles(),
    mediaPermissions: new FakeMediaPermissions(),
    openSystemSettings: jest.fn(async () => {}),
    notifications: new FakeNotifications(),
    photos: new FakePhotos(),
    screenLock: new FakeScreenLock(),
    connectivity,
    secureStorage: new MemoryStorage(),
    sharing: new MemorySharing(jest.fn()),
    sockets: new SocketStandIn(),
    storage: new MemoryStorage(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
