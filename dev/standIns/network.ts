import { AxiosError } from 'axios';

import type { Services } from '@/services/Services';

import { devSettings } from '../devSettings';

type Network = Pick<Services, 'connectivity' | 'httpAdapter'>;

function isNetworkEnabled(): boolean {
  return devSettings.getState().network === 'online';
}

/** Lets the dev menu's `network` setting act as airplane mode. */
export function addOfflineSwitch({ connectivity, httpAdapter }: Network): Network {
  return {
    httpAdapter: (config) =>
      isNetworkEnabled()
        ? httpAdapter(config)
        : Promise.reject(
            new AxiosError('The dev menu is offline.', AxiosError.ERR_NETWORK, config),
          ),
    connectivity: {
      isOnline: () => isNetworkEnabled() && connectivity.isOnline(),
      subscribe(listener) {
        const unsubscribeFromDevice = connectivity.subscribe(listener);
        const unsubscribeFromSettings = devSettings.subscribe(listener);
        return () => {
          unsubscribeFromDevice();
          unsubscribeFromSettings();
        };
      },
    },
  };
}
