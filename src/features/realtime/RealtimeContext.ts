import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { RealtimeEvent } from '@/services/api';
import { useRequiredContext } from '@/utils/useRequiredContext';

import type { RealtimeClient } from './RealtimeClient';

type EventType = RealtimeEvent['type'];
type EventOfType<Type extends EventType> = Extract<RealtimeEvent, { type: Type }>;

export const RealtimeContext = createContext<RealtimeClient | null>(null);

function useRealtimeClient(): RealtimeClient {
  return useRequiredContext(RealtimeContext, 'RealtimeContext');
}

function hasType<Type extends EventType>(
  event: RealtimeEvent,
  type: Type,
): event is EventOfType<Type> {
  return event.type === type;
}

/** Calls `listener` for each event of `type`. The socket is open while any component listens. */
export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const client = useRealtimeClient();
  const handleEvent = useEffectEvent((event: RealtimeEvent) => {
    if (hasType(event, type)) listener(event);
  });
  useEffect(() => client.subscribe((event) => handleEvent(event)), [client]);
}

/** Refetches `queryKey` each time the socket connects, since missed events are not replayed. */
export function useRefetchOnReconnect(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('ready', () => void queryClient.invalidateQueries({ queryKey }));
}

export function useIsSocketDown(): boolean {
  return useStore(useRealtimeClient().status, (status) => status === 'down');
}
