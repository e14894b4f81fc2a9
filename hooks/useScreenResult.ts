import { StackActions, useRoute } from '@react-navigation/native';

import { useServices } from '@/context/services-context';

import { useAppNavigation } from './useAppNavigation';

type ResultRoute = keyof ScreenResults & keyof StackParamList;

// Route parameters must be serializable, so they carry a requestId in place of the callback.
// Each route keeps only its latest request.
const requestsByRoute = new Map<string, { requestId: string; onResult: (result: never) => void }>();

/** Returns a function that opens a screen and calls onResult if that screen returns a value. */
export function useScreenRequest() {
  const navigation = useAppNavigation();
  const { createId } = useServices();

  return function requestResult<Name extends ResultRoute>(
    name: Name,
    params: StackParamList[Name],
    onResult: (result: ScreenResults[Name]) => void,
  ) {
    if (!navigation.isFocused()) return;
    const requestId = createId();
    requestsByRoute.set(name, { requestId, onResult });
    navigation.dispatch(StackActions.push(name, { ...params, requestId }));
  };
}

/** Gives the current screen a function that closes it and passes a value to its requester. */
export function useScreenResponse<Name extends ResultRoute>(name: Name) {
  const navigation = useAppNavigation();
  const { params } = useRoute();
  const requestId = params && 'requestId' in params ? params.requestId : undefined;

  return {
    isRequested: requestId !== undefined,
    returnResult(result: ScreenResults[Name]) {
      const request = requestsByRoute.get(name);
      navigation.goBack();
      if (!request || request.requestId !== requestId) return;
      requestsByRoute.delete(name);
      request.onResult(result as never);
    },
  };
}
