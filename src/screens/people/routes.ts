import type { AccessCode } from '../../api/generated';

export type PeopleRoutes = {
  People: { siteId?: string } | undefined;
  AccountDetail: { userId: string };
  AccountEditor: { userId?: string; siteId?: string };
  IssuedCode: { accessCode: AccessCode; displayName: string; email: string };
};
