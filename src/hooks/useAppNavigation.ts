import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from '../navigation/routes';

/** Returns the root stack's typed navigation, from a pushed screen or a tab alike. */
export function useAppNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
