import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { normalizeErrorCode, splitErrorCodes } from '../domain/errorCodes';
import { suggestErrorCodes } from '../domain/errorCodeSuggestions';
import { useErrorCodeDescriptions } from '../hooks/useErrorCodeDescriptions';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { fontScaleLimits, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { ErrorCodeChip } from './ErrorCodeChip';
import { ERROR_CODE_INPUT_PROPS } from './errorCodeInputProps';
import { FieldFrame, type FieldProps } from './ui/FieldFrame';
import { Icon } from './ui/Icon';
import { ListRow } from './ui/ListRow';
import { useInputBoxStyle } from './ui/useInputBoxStyle';

const EMPTY_INPUT = { text: '', repeatsChip: false };

interface Props extends Partial<FieldProps> {
  /** Includes the code that is still being typed, so a submit never drops it. */
  value: readonly string[];
  onChange: (codes: string[]) => void;
  /** Selects the catalogue for suggestions and descriptions. An unlisted code is accepted. */
  turbineId?: string;
  /** A control at the right edge of the input. */
  trailing?: ReactNode;
}

export function ErrorCodesField({
  label = 'Error codes',
  value,
  onChange,
  turbineId,
  trailing,
  ...fieldProps
}: Props) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const descriptions = useErrorCodeDescriptions(turbineId);
  const [input, setInput] = useState(EMPTY_INPUT);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, isInvalid: Boolean(fieldProps.error) });

  const typedText = value.includes(input.text) ? input.text : '';
  const chipCodes = value.filter(code => input.repeatsChip || code !== typedText);
  const descriptionLines = value
    .filter(code => descriptions.has(code))
    .map(code => `${code} · ${descriptions.get(code)}`);

  function updateCodes(newChipCodes: readonly string[], text = '') {
    setInput({ text, repeatsChip: newChipCodes.includes(text) });
    onChange([...new Set([...newChipCodes, text])].filter(Boolean));
  }

  function handleChangeText(text: string) {
    const codes = splitErrorCodes(text);
    const hasSeparator = codes[0] !== normalizeErrorCode(text);
    if (hasSeparator) {
      updateCodes([...chipCodes, ...codes]);
    } else {
      updateCodes(chipCodes, codes[0]);
    }
  }

  return (
    <>
      <FieldFrame label={label} hint={descriptionLines.join('\n')} {...fieldProps}>
        <View style={[boxStyle, styles.box]}>
          {chipCodes.map(code => (
            <ErrorCodeChip
              key={code}
              code={code}
              onRemove={() =>
                updateCodes(
                  chipCodes.filter(other => other !== code),
                  typedText,
                )
              }
            />
          ))}
          <TextInput
            aria-label={label}
            accessibilityHint={fieldProps.error}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={fontScaleLimits.content}
            placeholder="Add a code"
            placeholderTextColor={colors.textSecondary}
            value={typedText}
            onChangeText={handleChangeText}
            onSubmitEditing={() => updateCodes(value)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...ERROR_CODE_INPUT_PROPS}
          />
          {trailing}
        </View>
      </FieldFrame>
      {suggestErrorCodes(typedText, descriptions, chipCodes).map(code => (
        <View key={code} style={styles.suggestion}>
          <ListRow
            aria-label={`Add ${code}`}
            accessibilityHint={descriptions.get(code)}
            title={code}
            subtitle={descriptions.get(code)}
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => updateCodes([...chipCodes, code])}
          />
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  input: {
    flexGrow: 1,
    width: 2 * sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suggestion: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryFill,
  },
}));
