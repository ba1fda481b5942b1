import { z } from 'zod';
import { useRequestPasswordResetMutation } from '../../api/generated';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { emailSchema } from '../../domain/credentialSchemas';
import { CredentialFormPage } from './components/CredentialFormPage';
import { emailInputProps } from './components/inputProps';
import type { SignInScreenProps } from './routes';
import { useRequestForm } from '../../hooks/useRequestForm';

const schema = z.object({ email: emailSchema });

export function PasswordResetScreen({ route, navigation }: SignInScreenProps<'PasswordReset'>) {
  const [requestPasswordReset, { data: receipt }] = useRequestPasswordResetMutation();

  function openCodeScreen(recipient?: string) {
    navigation.navigate('AccessCode', { purpose: 'password_reset', recipient });
  }

  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { email: route.params.email },
    sendRequest: async passwordResetInput => {
      const response = await requestPasswordReset({ passwordResetInput }).unwrap();
      if (response.mail_enabled) {
        openCodeScreen(passwordResetInput.email);
      }
    },
  });

  return (
    <CredentialFormPage
      title="Forgot password"
      introduction="We’ll email you a code to choose a new password. You’ll still need your authenticator."
      formError={formError}
      actions={
        <>
          <Button variant="secondary" label="I have a code" onPress={openCodeScreen} />
          <Button label="Send code" loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {receipt?.mail_enabled === false && (
        <Banner
          tone="warning"
          title="This server doesn’t send email"
          message="Ask your supervisor for a reset code, then choose “I have a code”."
        />
      )}
    </CredentialFormPage>
  );
}
