import { AddHeartScreen } from '@/screens/AddHeartScreen';
import { MapCountriesScreen } from '@/screens/MapCountriesScreen';

import { sheetOptions } from '../screenOptions';

export const mapRoutes = {
  AddHeart: { screen: AddHeartScreen, options: sheetOptions },
  MapCountries: { screen: MapCountriesScreen, options: sheetOptions },
};
