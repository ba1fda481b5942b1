import Server from 'lucide-react-native/icons/server';
import { z } from 'zod';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { createServerAddressSchema } from '../../domain/serverAddress';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { WelcomePage } from './components/WelcomePage';
import type { SignInScreenProps } from './routes';
import { useRequestForm } from '../../hooks/useRequestForm';

export function ServerAddressScreen({
  route,
  navigation,
}: SignInScreenProps<'ServerSetup' | 'ServerChange'>) {
  const { buildConfig } = useServices();
  const { serverUrl } = useSession();
  const { setServerUrl } = useSessionActions();
  const isChange = route.name === 'ServerChange';
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema: z.object({ address: createServerAddressSchema(buildConfig.isHttpAllowed) }),
    defaultValues: { address: serverUrl || (buildConfig.suggestedServerUrl ?? '') },
    sendRequest: async ({ address }) => {
      await setServerUrl(address);
      if (isChange) {
        navigation.popTo('SignIn');
      }
    },
  });

  return (
    <WelcomePage subtitle="Connect to your company’s server">
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Card>
        <FormTextField
          control={form.control}
          name="address"
          label="Server address"
          hint="It’s in your invitation, or ask your supervisor."
          icon={Server}
          placeholder="ops.example.com"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Button label="Continue" loading={isSubmitting} onPress={submitForm} />
      {isChange && (
        <Button compact variant="text" label="Cancel" onPress={() => navigation.goBack()} />
      )}
    </WelcomePage>
  );
}
