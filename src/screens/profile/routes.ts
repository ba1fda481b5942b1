export type ProfileRoutes = {
  Profile: undefined;
  PasswordChange: undefined;
  TotpReset: undefined;
};
