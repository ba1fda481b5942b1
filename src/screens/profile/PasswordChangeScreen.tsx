import { z } from 'zod';
import { useChangePasswordMutation } from '../../api/generated';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useToast } from '../../components/ui/useToast';
import { newPasswordSchema, passwordSchema } from '../../domain/credentialSchemas';
import type { ScreenProps } from '../../navigation/routes';
import { CredentialFormPage } from '../auth/components/CredentialFormPage';
import { newPasswordInputProps, passwordInputProps } from '../auth/components/inputProps';
import { useRequestForm } from '../../hooks/useRequestForm';

const schema = z.object({ current_password: passwordSchema, new_password: newPasswordSchema });

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>) {
  const [changePassword] = useChangePasswordMutation();
  const showToast = useToast();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { current_password: '', new_password: '' },
    sendRequest: async passwordChangeInput => {
      await changePassword({ passwordChangeInput }).unwrap();
      showToast('Password changed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <CredentialFormPage
      title="Change password"
      introduction="You stay signed in on this phone and are signed out everywhere else."
      formError={formError}
      actions={<Button label="Save password" loading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="current_password"
        label="Current password"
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
