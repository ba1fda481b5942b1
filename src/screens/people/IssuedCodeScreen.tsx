import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { useErrorToast } from '../../components/sync/useErrorToast';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Timeline } from '../../components/ui/Timeline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { getCodeInstructions } from './codeInstructions';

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
      <HeroCard>
        <View>
          <AppText selectable variant="heading" color="onHero">
            {accessCode.code}
          </AppText>
          <AppText color="onHero">{validity}</AppText>
        </View>
      </HeroCard>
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
      <Card>
        <Timeline entries={steps.map(step => ({ ...step, id: step.title, tone: 'primary' }))} />
      </Card>
    </ScrollPage>
  );
}
