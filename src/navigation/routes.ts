import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AssistantRoutes } from '../screens/assistant/routes';
import type { AttachmentRoutes } from '../screens/attachments/routes';
import type { DayLogRoutes } from '../screens/dayLog/routes';
import type { ErrorCodeRoutes } from '../screens/errorCodes/routes';
import type { ExportRoutes } from '../screens/exports/routes';
import type { ImportRoutes } from '../screens/imports/routes';
import type { InspectionRoutes } from '../screens/inspections/routes';
import type { NoticeRoutes } from '../screens/notices/routes';
import type { NotificationRoutes } from '../screens/notifications/routes';
import type { PeopleRoutes } from '../screens/people/routes';
import type { PlanningRoutes } from '../screens/planning/routes';
import type { ProfileRoutes } from '../screens/profile/routes';
import type { ReportRoutes } from '../screens/reports/routes';
import type { ReviewRoutes } from '../screens/review/routes';
import type { SiteRoutes } from '../screens/sites/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { TaskRoutes } from '../screens/tasks/routes';
import type { TeamRoutes } from '../screens/team/routes';
import type { TemplateRoutes } from '../screens/templates/routes';
import type { TurbineRoutes } from '../screens/turbines/routes';

/** The tabs of both roles. A user's navigator has only those of their role. */
export type TabRoutes = {
  TodayTab: undefined;
  DayLogTab: undefined;
  DispatchTab: undefined;
  TeamTab: undefined;
  HistoryTab: undefined;
  AssistantTab: undefined;
  MoreTab: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AssistantRoutes &
  AttachmentRoutes &
  DayLogRoutes &
  ErrorCodeRoutes &
  ExportRoutes &
  ImportRoutes &
  InspectionRoutes &
  NoticeRoutes &
  NotificationRoutes &
  PeopleRoutes &
  PlanningRoutes &
  ProfileRoutes &
  ReportRoutes &
  ReviewRoutes &
  SiteRoutes &
  SyncRoutes &
  TaskRoutes &
  TeamRoutes &
  TemplateRoutes &
  TurbineRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
