import { DraftsScreen } from '../../screens/reports/DraftsScreen';
import { ReportDetailScreen } from '../../screens/reports/ReportDetailScreen';
import { ReportEditorScreen } from '../../screens/reports/ReportEditorScreen';
import { ReportRevisionScreen } from '../../screens/reports/ReportRevisionScreen';
import { RootStack } from '../RootStack';

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ReportDetail" component={ReportDetailScreen} />
    <RootStack.Screen name="ReportRevision" component={ReportRevisionScreen} />
    <RootStack.Screen name="ReportEditor" component={ReportEditorScreen} />
    <RootStack.Screen name="Drafts" component={DraftsScreen} />
  </RootStack.Group>
);
