import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Challenge } from '@/shared/api';

export type SignInRoutes = {
  SignIn: { username: string } | undefined;
  OneTimeCode: Challenge;
  ForgotPassword: { username: string };
  ResetPassword: { username: string };
};

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
