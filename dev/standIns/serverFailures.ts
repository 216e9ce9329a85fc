import type { AxiosAdapter } from 'axios';

import { devSettings } from '../devSettings';

const FALLIBLE_ADAPTERS = ['mediaStorage', 'speechToText'] as const;

/** Tells the dev server which of its adapters must fail, for this device's requests only. */
export function addServerFailureSwitches(httpAdapter: AxiosAdapter): AxiosAdapter {
  return (config) => {
    const names = FALLIBLE_ADAPTERS.filter((name) => devSettings.getState()[name] === 'failing');
    if (names.length > 0) config.headers.set('X-Dev-Failures', names.join(','));
    return httpAdapter(config);
  };
}
