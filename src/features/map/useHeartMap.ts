import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi, useProfile } from '@/features/account/SessionContext';
import { useRealtimeEvent, useRefetchOnReconnect } from '@/features/realtime/RealtimeContext';
import type { HeartMap } from '@/services/api';

import { applyCountEvent } from './heartCounts';

export const HEART_MAP_QUERY_KEY = ['/map'];

/** The counts. They are refetched each time the calling screen gains focus. */
export function useHeartMap(): UseQueryResult<HeartMap> {
  const api = useApi();
  return useQuery({
    queryKey: HEART_MAP_QUERY_KEY,
    queryFn: async () => (await api.get<HeartMap>('/map')).data,
    enabled: useIsFocused(),
  });
}

/** Applies socket events to the cached counts. */
export function useHeartMapEvents(): void {
  const queryClient = useQueryClient();
  const profileCountry = useProfile().country;

  useRefetchOnReconnect(HEART_MAP_QUERY_KEY);
  useRealtimeEvent('mapCount', (event) => {
    const heartMap = queryClient.setQueryData<HeartMap>(
      HEART_MAP_QUERY_KEY,
      (cachedMap) => cachedMap && applyCountEvent(cachedMap, event),
    );
    // The server moves the heart when a new profile country syncs, and events name no user.
    if (event.country === heartMap?.ownCountry && event.country !== profileCountry) {
      void queryClient.invalidateQueries({ queryKey: HEART_MAP_QUERY_KEY });
    }
  });
}
