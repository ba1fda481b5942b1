import KeyRound from 'lucide-react-native/icons/key-round';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { newPasswordSchema } from '../../domain/credentialSchemas';
import { useSessionActions } from '../../hooks/useSession';
import { CredentialFormPage } from './components/CredentialFormPage';
import { newPasswordInputProps } from './components/inputProps';
import type { SignInScreenProps } from './routes';
import { useRequestForm } from '../../hooks/useRequestForm';

const schema = z.object({
  code: z.string().trim().min(1, 'Enter the code'),
  new_password: newPasswordSchema,
});

const TEXTS_BY_PURPOSE = {
  invitation: { title: 'Join your team', codeLabel: 'Invitation code' },
  password_reset: { title: 'Reset password', codeLabel: 'Reset code' },
};

/** Redeems an invitation or a password reset code. The second factor follows either. */
export function AccessCodeScreen({ route }: SignInScreenProps<'AccessCode'>) {
  const { purpose, recipient } = route.params;
  const { title, codeLabel } = TEXTS_BY_PURPOSE[purpose];
  const { redeemAccessCode } = useSessionActions();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { code: '', new_password: '' },
    sendRequest: values => redeemAccessCode(values.code, values.new_password),
  });

  return (
    <CredentialFormPage
      title={title}
      introduction={
        recipient
          ? `If ${recipient} has an account, a code is on its way. Enter it and choose a password.`
          : 'Enter the code from your email or your supervisor, and choose a password.'
      }
      formError={formError}
      actions={<Button label="Set password" loading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={codeLabel}
        icon={KeyRound}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="new_password"
        onSubmitEditing={submitForm}
      />
    </CredentialFormPage>
  );
}
