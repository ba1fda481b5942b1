import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { fontScaleLimits, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, otherwise `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.content}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
