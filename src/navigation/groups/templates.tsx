import { TemplateDetailScreen } from '../../screens/templates/TemplateDetailScreen';
import { TemplateEditorScreen } from '../../screens/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import { renderSupervisorLayout } from '../SupervisorOnly';
import { RootStack } from '../RootStack';

export const templateScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="Templates" component={TemplatesScreen} />
    <RootStack.Screen name="TemplateDetail" component={TemplateDetailScreen} />
    <RootStack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
  </RootStack.Group>
);
