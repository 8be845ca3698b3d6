import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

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

  return {
    /** `screenCount` includes the screens under this one that close with it. */
    closeScreen(screenCount = 1): void {
      const address = getActionAddress();
      if (address) navigation.dispatch({ ...StackActions.pop(screenCount), ...address });
    },
    replaceScreen<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]): void {
      const address = getActionAddress();
      navigation.dispatch(
        address
          ? { ...StackActions.replace(name, params), ...address }
          : StackActions.push(name, params),
      );
    },
  };
}
