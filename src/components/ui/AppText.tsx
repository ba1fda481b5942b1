import { PixelRatio, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { fontScaleLimits, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, otherwise `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** One of `fontScaleLimits`. */
  maxFontSizeMultiplier?: number;
}

/** Enlarged text gets more lines, so that `numberOfLines` does not cut more of it. */
function scaleLineCount(lineCount: number, maxFontScale: number): number {
  return lineCount * Math.round(Math.min(PixelRatio.getFontScale(), maxFontScale));
}

export function AppText({
  variant = 'body',
  color,
  align,
  numberOfLines,
  maxFontSizeMultiplier = fontScaleLimits.content,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontSizeMultiplier)}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
