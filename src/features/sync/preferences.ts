import { useStore } from 'zustand';

import { defineCollection, type LocalDataStore } from './LocalDataStore';
import { useUserData } from './UserDataContext';

/** A single value that stays on this phone. `name` is its storage key and must never change. */
export interface Preference<Value> {
  name: string;
  defaultValue: Value;
}

const COLLECTION_NAME = 'preferences';

export function getPreference<Value>(
  localData: LocalDataStore,
  { name, defaultValue }: Preference<Value>,
): Value {
  return localData.getItems(defineCollection<Value>(COLLECTION_NAME)).get(name) ?? defaultValue;
}

export function setPreference<Value>(
  localData: LocalDataStore,
  { name }: Preference<Value>,
  value: Value,
): Promise<void> {
  return localData.setItem(defineCollection<Value>(COLLECTION_NAME), name, value);
}

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { localData } = useUserData();
  const value = useStore(localData.state, () => getPreference(localData, preference));
  return [value, (nextValue) => setPreference(localData, preference, nextValue)];
}
