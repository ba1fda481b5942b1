import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { useErrorToast } from '../../components/sync/useErrorToast';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Timeline } from '../../components/ui/Timeline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { getCodeInstructions } from './codeInstructions';

function formatCodeOnTwoLines(code: string): string {
  return code.replace(/^(\w+-\w+)-/, '$1\n');
}

/** Shows an invitation or reset code, which the server returns only once. */
export function IssuedCodeScreen({ route, navigation }: ScreenProps<'IssuedCode'>) {
  const { accessCode, displayName, email } = route.params;
  const { sharing } = useServices();
  const showError = useErrorToast();
  const { serverUrl } = useSession();
  const { title, validity, steps, shareText } = getCodeInstructions(accessCode, serverUrl ?? '');

  return (
    <ScrollPage
      header={<BarHeader leading="close" title={title} subtitle={`For ${displayName}`} />}
      footer={
        <ActionBar>
          <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
          <Button
            icon={Share2}
            label="Share code"
            onPress={() => sharing.shareText(shareText).catch(showError)}
          />
        </ActionBar>
      }
    >
      <Card>
        <AppText selectable variant="pageTitle" color="primary" align="center" style={styles.code}>
          {formatCodeOnTwoLines(accessCode.code)}
        </AppText>
        <AppText variant="secondary" align="center">
          {validity}
        </AppText>
      </Card>
      {accessCode.mail_enabled ? (
        <Banner
          tone="success"
          title="On its way by email"
          message={`To ${email}. You can also pass it on yourself.`}
        />
      ) : (
        <Banner
          tone="warning"
          title="Pass this code on now"
          message="This server sends no email, and the code isn’t shown again."
        />
      )}
      <SectionHeading title="What they do next" />
      <Timeline entries={steps.map(step => ({ ...step, id: step.title, tone: 'primary' }))} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
