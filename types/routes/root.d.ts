import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// Each feature extends TabRoutes and StackRoutes in its own file, and also ScreenResults, the value
// that a screen returns to the caller of useScreenRequest.
declare global {
  interface TabRoutes {
    Dashboard: undefined;
  }

  interface DrawerRoutes {
    Tabs: NavigatorScreenParams<TabParamList>;
  }

  interface StackRoutes {
    Main: NavigatorScreenParams<DrawerParamList>;
  }

  type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };
  type TabParamList = ParamList<TabRoutes>;
  type DrawerParamList = ParamList<DrawerRoutes>;
  type StackParamList = ParamList<StackRoutes>;

  type StackNavigation = NativeStackNavigationProp<StackParamList>;

  interface StackScreenProps<Name extends keyof StackParamList> {
    route: RouteProp<StackParamList, Name>;
  }

  interface TabScreenProps<Name extends keyof TabParamList> {
    route: RouteProp<TabParamList, Name>;
  }
}
