import { Platform, type TextInputProps } from 'react-native';

export const ERROR_CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  // Android keyboards that compose words duplicate letters when the app changes their case.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  returnKeyType: 'done',
} satisfies TextInputProps;
