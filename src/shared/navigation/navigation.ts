import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Routes, TabRoutes } from './routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

/** For code outside the navigator, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<Routes>();

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
