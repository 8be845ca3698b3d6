import { useRoute } from '@react-navigation/native';

type RouteParams = ReactNavigation.RootParamList;

export function useScreenParams<Name extends keyof RouteParams>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}
