import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';

type RouteParams = ReactNavigation.RootParamList;

/**
 * Leaves the calling stack screen after a save. Unlike `goBack` and `replace`, it never removes another screen: by
 * then Back may have closed this one, or a link may have opened one over it.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const { key } = useRoute();

  /** The action fields that address this screen, or undefined when it has left the stack. */
  function getActionAddress() {
    const state = navigation.getState();
    return state?.routes.some((route) => route.key === key)
      ? { source: key, target: state.key }
      : undefined;
  }

  /** `screenCount` includes the screens under this one that close with it. */
  function closeScreen(screenCount = 1): void {
    const address = getActionAddress();
    if (address) navigation.dispatch({ ...StackActions.pop(screenCount), ...address });
  }

  function replaceScreen<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) {
    const address = getActionAddress();
    navigation.dispatch(
      address
        ? { ...StackActions.replace(name, params), ...address }
        : CommonActions.navigate(name, params),
    );
  }

  /** Like `replaceScreen`, but reuses the screen under this one when that is `name`. */
  function returnToScreen<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) {
    const routes = navigation.getState()?.routes ?? [];
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute?.name !== name) return replaceScreen(name, params);
    navigation.dispatch({ ...CommonActions.setParams({ ...params }), source: previousRoute.key });
    closeScreen();
  }

  return { closeScreen, replaceScreen, returnToScreen };
}
