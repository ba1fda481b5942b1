import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from '../../../components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '../../../domain/credentialSchemas';

export const emailInputProps = {
  label: 'Email',
  icon: Mail,
  placeholder: 'name@company.com',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} satisfies TextFieldProps;

export const passwordInputProps = {
  label: 'Password',
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const newPasswordInputProps = {
  ...passwordInputProps,
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few words are easy to type.`,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} satisfies TextFieldProps;
