import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

export function useAppNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Returns a function that closes every stack screen and selects a tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return (params: NavigatorScreenParams<TabParamList>) =>
    navigation.navigate('Main', { screen: 'Tabs', params }, { pop: true });
}
