import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Intercepts every way of leaving the screen: its own buttons, a swipe and Android's Back.
 * `checkRemoval` returns `true` to leave at once, or a promise of whether to leave.
 */
export function useBeforeRemove(checkRemoval: () => true | Promise<boolean>): void {
  const navigation = useNavigation();
  const runCheck = useEffectEvent(checkRemoval);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const decision = runCheck();
        if (decision === true) return;
        event.preventDefault();
        void decision.then((shouldLeave) => {
          if (shouldLeave) navigation.dispatch(event.data.action);
        });
      }),
    [navigation],
  );
}
