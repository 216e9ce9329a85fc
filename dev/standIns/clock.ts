import { addDays } from 'date-fns/addDays';

import { type Clock, deviceClock } from '@/services/clock';

import { devSettings } from '../devSettings';

export const offsetClock: Clock = {
  ...deviceClock,
  getNow: () => addDays(deviceClock.getNow(), devSettings.getState().dayOffset),
};
