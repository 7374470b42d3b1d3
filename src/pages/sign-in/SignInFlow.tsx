import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OneTimeCodeScreen } from './OneTimeCodeScreen';
import type { SignInRoutes } from './routes';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();
// A mutation's variables hold the password, so nothing is cached.
const queryClient = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } });

export function SignInFlow(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="OneTimeCode" component={OneTimeCodeScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
