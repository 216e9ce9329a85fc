import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { AudioOutput } from './audioOutput';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileStore } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaPermissions } from './mediaPermissions';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { ScreenLock } from './screenLock';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Sockets } from './sockets';

/** Everything that the app needs from outside itself. The entry point chooses the implementations. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  audioOutput: AudioOutput;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileStore;
  mediaPermissions: MediaPermissions;
  notifications: Notifications;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  photos: Photos;
  screenLock: ScreenLock;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sockets: Sockets;
  storage: KeyValueStorage;
}
