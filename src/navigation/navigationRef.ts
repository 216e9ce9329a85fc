import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** For background tasks, which run outside every screen. Screens use `useNavigation`. */
export function navigateTo<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
): void {
  navigationRef.navigate<string>(name, params);
}
