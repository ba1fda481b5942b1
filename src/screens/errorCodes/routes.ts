export type ErrorCodeRoutes = {
  ErrorCodes: undefined;
};
