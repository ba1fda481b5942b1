import { memo } from 'react';
import { assistantScreens } from './groups/assistant';
import { attachmentScreens } from './groups/attachments';
import { dayLogScreens } from './groups/dayLog';
import { errorCodeScreens } from './groups/errorCodes';
import { exportScreens } from './groups/exports';
import { importScreens } from './groups/imports';
import { inspectionScreens } from './groups/inspections';
import { noticeScreens } from './groups/notices';
import { notificationScreens } from './groups/notifications';
import { peopleScreens } from './groups/people';
import { planningScreens } from './groups/planning';
import { profileScreens } from './groups/profile';
import { reportScreens } from './groups/reports';
import { reviewScreens } from './groups/review';
import { siteScreens } from './groups/sites';
import { syncScreens } from './groups/sync';
import { taskScreens } from './groups/tasks';
import { teamScreens } from './groups/team';
import { templateScreens } from './groups/templates';
import { turbineScreens } from './groups/turbines';
import { RoleTabs } from './RoleTabs';
import { RootStack } from './RootStack';

// A frozen screen does not re-render for store changes made on the screens above it.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

/** One stack above the role's tabs, so that any screen can open any record. */
export const RootNavigator = memo(function RootNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={RoleTabs} />
      {assistantScreens}
      {attachmentScreens}
      {dayLogScreens}
      {errorCodeScreens}
      {exportScreens}
      {importScreens}
      {inspectionScreens}
      {noticeScreens}
      {notificationScreens}
      {peopleScreens}
      {planningScreens}
      {profileScreens}
      {reportScreens}
      {reviewScreens}
      {siteScreens}
      {syncScreens}
      {taskScreens}
      {teamScreens}
      {templateScreens}
      {turbineScreens}
    </RootStack.Navigator>
  );
});
