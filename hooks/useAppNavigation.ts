import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

import { memoizeByIdentity } from '@/domain/memoize';

// A screen still receives presses during its transition, so without the focus check a double tap
// would push or pop twice. navigate needs no check, because it reuses the top route.
const addFocusChecks = memoizeByIdentity((navigation: StackNavigation): StackNavigation => ({
  ...navigation,
  push(...args) {
    if (navigation.isFocused()) navigation.push(...args);
  },
  replace(...args) {
    if (navigation.isFocused()) navigation.replace(...args);
  },
  goBack() {
    if (navigation.isFocused()) navigation.goBack();
  },
}));

/** push, replace and goBack do nothing unless the calling screen is focused. */
export function useAppNavigation(): StackNavigation {
  return addFocusChecks(useNavigation<StackNavigation>());
}

/** Returns a function that closes every stack screen and selects a tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return (params: NavigatorScreenParams<TabParamList>) =>
    navigation.navigate('Main', { screen: 'Tabs', params }, { pop: true });
}
