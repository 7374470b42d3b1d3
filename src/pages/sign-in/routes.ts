import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Challenge } from '@/shared/api';

export type SignInRoutes = { SignIn: undefined; OneTimeCode: Challenge };

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
