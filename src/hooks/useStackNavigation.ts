import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackNavigation, StackParamList } from '../navigation/routes';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Returns a function that closes the calling screen, with any detail that is open beside it. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex((route) => route.key === key);
    if (routeIndex === 0) navigation.goBack();
    if (routeIndex > 0) navigation.pop(routes.length - routeIndex);
  }, [navigation, key]);
}

/** Returns the parameters of the route directly above the calling screen, if its name is `name`. */
export function useDetailParams<Name extends keyof StackParamList>(name: Name) {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const nextRoute = routes[routes.findIndex((route) => route.key === key) + 1];
    return nextRoute?.name === name ? (nextRoute.params as StackParamList[Name]) : undefined;
  });
}

/** Returns the route directly below the calling screen. */
export function usePreviousRoute() {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1],
  );
}
