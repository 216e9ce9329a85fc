import { getLocales } from 'expo-localization';
import { use, useState } from 'react';

import { isCountryCode } from '@/data/countries';
import { ProfileContext } from '@/features/account/SessionContext';
import { getPreference, type Preference, setPreference } from '@/features/sync/preferences';
import { UserDataContext } from '@/features/sync/UserDataContext';
import { ignoreError } from '@/utils/ignoreError';

interface RegionOverride {
  countryCode: string;
  /** The override ends when the profile's country no longer has this value. */
  profileCountry: string | null;
}

const REGION_OVERRIDE: Preference<RegionOverride | null> = {
  name: 'supportRegion',
  defaultValue: null,
};

/**
 * The country chosen on the sheet, else the profile's, else the phone's locale region. A choice
 * never changes the profile, and is not stored while signed out.
 */
export function useSupportRegion(): [string | null, (countryCode: string) => void] {
  const profileCountry = use(ProfileContext)?.country ?? null;
  const localData = use(UserDataContext)?.localData;
  const [region, setRegion] = useState(() => {
    const override = localData && getPreference(localData, REGION_OVERRIDE);
    if (override?.profileCountry === profileCountry) return override.countryCode;
    return [profileCountry, getLocales()[0].regionCode].find(isCountryCode) ?? null;
  });

  function selectRegion(countryCode: string): void {
    setRegion(countryCode);
    if (!localData) return;
    // After a failed write the choice still holds until the sheet closes.
    setPreference(localData, REGION_OVERRIDE, { countryCode, profileCountry }).catch(ignoreError);
  }

  return [region, selectRegion];
}
