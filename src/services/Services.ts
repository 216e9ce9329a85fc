import type { AxiosAdapter } from 'axios';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { SecureStorage } from './secureStorage';
import type { Sockets } from './sockets';

/** Everything that the app needs from outside itself. The entry point chooses the implementations. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  secureStorage: SecureStorage;
  sockets: Sockets;
  storage: KeyValueStorage;
}
