import { CardStyleInterpolators, type StackNavigationOptions } from '@react-navigation/stack';

const FADE = { animation: 'timing', config: { duration: 180 } } as const;

/** For a screen that renders `Sheet`. */
export const sheetOptions: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  cardOverlayEnabled: false,
  transitionSpec: { open: FADE, close: FADE },
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
};

/** For a full-screen task, such as writing. It rises from below, and no swipe closes it. */
export const taskOptions: StackNavigationOptions = {
  gestureEnabled: false,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromBottomAndroid,
};
