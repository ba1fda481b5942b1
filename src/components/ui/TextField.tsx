import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { fontScaleLimits, typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputBoxStyle } from './useInputBoxStyle';
import { useTrackFocusedInput } from './useTrackFocusedInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit after the text. */
  suffix?: string;
  /** A plain `IconButton` at the right edge. A `secureTextEntry` field has its own. */
  trailing?: ReactNode;
  /** The initial height of a `multiline` field. */
  minLineCount?: number;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  suffix,
  trailing,
  minLineCount = 3,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, isInvalid: Boolean(error) });
  const boxProps = useTrackFocusedInput(isFocused);
  const minHeight = minLineCount * typography.body.lineHeight + 2 * spacing.md;
  const accessory = secureTextEntry ? (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <FieldFrame label={label} hideLabel={hideLabel} optional={optional} hint={hint} error={error}>
      <View {...boxProps} style={boxStyle}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={fontScaleLimits.content}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }], style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <AppText variant="secondary">{suffix}</AppText> : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // No line height: iOS misaligns the text of a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: typography.body.lineHeight, maxHeight: 220, textAlignVertical: 'top' },
  accessory: { marginRight: -spacing.md },
}));
