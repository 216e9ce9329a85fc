import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useProfile, useSession } from '@/features/account/SessionContext';
import { type Preference, usePreference } from '@/features/sync/preferences';
import type { HeartMap, HeartRequest } from '@/services/api';

import { HEART_MAP_QUERY_KEY } from './useHeartMap';

/** Whether the user added their heart in Onboarding and the server has not confirmed it. */
export const IS_HEART_PENDING: Preference<boolean> = {
  name: 'isHeartPending',
  defaultValue: false,
};

/** Puts the user's heart in the given country, or removes it for `null`. */
export function useHeartMutation(): UseMutationResult<HeartMap, Error, string | null> {
  const session = useSession();
  const profileCountry = useProfile().country;
  const queryClient = useQueryClient();
  const [isHeartPending, setIsHeartPending] = usePreference(IS_HEART_PENDING);

  async function sendHeart(country: string | null): Promise<HeartMap> {
    if (country === null) return (await session.api.delete<HeartMap>('/map/heart')).data;
    const body: HeartRequest = { country };
    return (await session.api.put<HeartMap>('/map/heart', body)).data;
  }

  return useMutation({
    // Mutations that share a scope run in order, so a background retry cannot undo a removal.
    scope: { id: '/map/heart' },
    mutationFn: sendHeart,
    onSuccess: async (heartMap, country) => {
      await queryClient.cancelQueries({ queryKey: HEART_MAP_QUERY_KEY });
      queryClient.setQueryData(HEART_MAP_QUERY_KEY, heartMap);
      if (isHeartPending) await setIsHeartPending(false);
      if (country !== null && profileCountry === null) await session.updateProfile({ country });
    },
  });
}
