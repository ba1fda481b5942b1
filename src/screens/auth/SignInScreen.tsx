import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { Inline } from '../../components/ui/Inline';
import { TextLink } from '../../components/ui/TextLink';
import { emailSchema, passwordSchema } from '../../domain/credentialSchemas';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { spacing } from '../../theme/metrics';
import { emailInputProps, passwordInputProps } from './components/inputProps';
import { WelcomePage } from './components/WelcomePage';
import type { SignInScreenProps } from './routes';
import { useRequestForm } from '../../hooks/useRequestForm';

const schema = z.object({ email: emailSchema, password: passwordSchema });

const SESSION_END_MESSAGES = {
  expired: 'Your 12-hour session has ended. Sign in again; unsent work is safe on this phone.',
  revoked: 'You were signed out. Sign in again; unsent work is safe on this phone.',
  clock_changed:
    'This phone’s clock was set back. Sign in again; unsent work is safe on this phone.',
  storage_failed: 'This phone’s storage could not be read. Free some space, then sign in again.',
};

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { serverUrl, previousEmail, endReason, isReauthenticating } = useSession();
  const { signIn, cancelSignIn } = useSessionActions();
  const { form, submitForm, isSubmitting, formError } = useRequestForm({
    schema,
    defaultValues: { email: previousEmail ?? '', password: '' },
    sendRequest: ({ email, password }) => signIn(email, password),
  });

  return (
    <WelcomePage subtitle="Sign in to see today’s work" contentHeight={600}>
      {formError ? <Banner tone="danger" message={formError} /> : null}
      {endReason && !formError && (
        <Banner tone="warning" message={SESSION_END_MESSAGES[endReason]} />
      )}
      <Card>
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <TextLink
          label="Forgot password?"
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          style={styles.resetLink}
        />
      </Card>
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      {isReauthenticating ? (
        <Button compact variant="text" label="Not now" onPress={cancelSignIn} />
      ) : (
        <>
          <Button
            compact
            variant="text"
            label="I have an invitation code"
            onPress={() => navigation.navigate('AccessCode', { purpose: 'invitation' })}
          />
          <Inline style={styles.server}>
            <AppText variant="secondary">{serverUrl?.replace(/^https?:\/\//, '')}</AppText>
            <TextLink label="Change server" onPress={() => navigation.navigate('ServerChange')} />
          </Inline>
        </>
      )}
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  server: { justifyContent: 'center', rowGap: 0, marginTop: -spacing.md },
});
