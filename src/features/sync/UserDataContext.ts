import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/utils/useRequiredContext';

import type { Collection } from './LocalDataStore';
import type { UserData } from './openUserData';
import type { LocalRecord, StoredType } from './records';
import type { SyncStatus } from './SyncEngine';

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}

/** All records of `type` by id. The map keeps its identity until one of them changes. */
export function useRecords<Type extends StoredType>(
  type: Type,
): ReadonlyMap<string, LocalRecord<Type>> {
  return useStore(useUserData().records.state, (state) => state[type]);
}

export function useRecord<Type extends StoredType>(
  type: Type,
  id: string,
): LocalRecord<Type> | undefined {
  return useStore(useUserData().records.state, (state) => state[type].get(id));
}

export function useCollection<Value>(collection: Collection<Value>): ReadonlyMap<string, Value> {
  const { localData } = useUserData();
  return useStore(localData.state, () => localData.getItems(collection));
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useUserData().syncEngine.status, selectValue);
}
