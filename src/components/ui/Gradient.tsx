import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

const GRADIENT_STOPS = {
  page: [
    { offset: 0, color: 'pageTop' },
    { offset: 0.38, color: 'page' },
    { offset: 1, color: 'pageBottom' },
  ],
  hero: [
    { offset: 0, color: 'heroStart' },
    { offset: 1, color: 'heroEnd' },
  ],
} satisfies Record<string, { offset: number; color: ColorName }[]>;

interface Props {
  /** `page` runs top to bottom and `hero` diagonally. */
  kind: keyof typeof GRADIENT_STOPS;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ kind, borderRadius }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={kind === 'hero' ? 1 : 0} y2={1}>
            {GRADIENT_STOPS[kind].map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={colors[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
