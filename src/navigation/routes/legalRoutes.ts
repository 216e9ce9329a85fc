import { LegalScreen } from '@/screens/LegalScreen';

/** Available in every session state. */
export const legalRoutes = {
  Legal: LegalScreen,
};
