import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  ServerSetup: undefined;
  ServerChange: undefined;
  SignIn: undefined;
  PasswordReset: { email: string };
  /** `recipient` is the address that a reset code was just requested for. */
  AccessCode: { purpose: 'invitation' | 'password_reset'; recipient?: string };
  Enrolment: undefined;
  TotpCode: undefined;
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
