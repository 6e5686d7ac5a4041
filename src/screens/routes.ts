import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RouteParameters = {
  Home: undefined;
  Simulation: undefined;
  Explanation: undefined;
  Presets: undefined;
  Settings: undefined;
  Licenses: undefined;
  License: { packageIndex: number };
};

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
