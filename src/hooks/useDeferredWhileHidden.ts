import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** While the screen is out of focus, a change of `value` renders after the focused screen's work. */
export function useDeferredWhileHidden<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
