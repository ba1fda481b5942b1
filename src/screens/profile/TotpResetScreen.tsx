import { z } from 'zod';
import { useResetOwnTotpMutation } from '../../api/generated';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useToast } from '../../components/ui/useToast';
import { passwordSchema, totpCodeSchema } from '../../domain/credentialSchemas';
import { useSessionActions } from '../../hooks/useSession';
import { CredentialFormPage } from '../auth/components/CredentialFormPage';
import { passwordInputProps } from '../auth/components/inputProps';
import { TotpCodeField } from '../auth/components/TotpCodeField';
import { useRequestForm } from '../../hooks/useRequestForm';

const schema = z.object({ password: passwordSchema, code: totpCodeSchema });

export function TotpResetScreen() {
  const [resetOwnTotp] = useResetOwnTotpMutation();
  const { signOut } = useSessionActions();
  const showToast = useToast();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { password: '', code: '' },
    sendRequest: async totpResetInput => {
      await resetOwnTotp({ totpResetInput }).unwrap();
      showToast('Two-factor was reset. Sign in to set it up again.');
      await signOut();
    },
  });

  return (
    <CredentialFormPage
      title="Reset two-factor"
      introduction="Confirm with your password and a code from your current authenticator. You’ll be signed out everywhere and set up the new one at your next sign-in."
      formError={formError}
      actions={
        <Button
          variant="danger"
          label="Reset and sign out"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <TotpCodeField control={form.control} name="code" />
    </CredentialFormPage>
  );
}
