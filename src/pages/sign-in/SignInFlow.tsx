import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { OneTimeCodeScreen } from './OneTimeCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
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
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
