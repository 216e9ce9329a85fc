import { createContext } from 'react';

import type { Services } from '@/services/Services';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
