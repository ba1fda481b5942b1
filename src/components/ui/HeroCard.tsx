import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Gradient } from './Gradient';
import { TurbineShape } from './TurbineShape';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface Props {
  /** `solid` draws a white turbine and keeps the content clear of it, if the window has room. */
  illustration?: 'faint' | 'solid';
  /** Use `color="onHero"` for text, and the `onHero` variants of `Button` and `ProgressBar`. */
  children: ReactNode;
}

/** The one blue card of a screen. */
export function HeroCard({ illustration = 'faint', children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const isSolid = illustration === 'solid' && !isNarrow;
  return (
    <View style={styles.card}>
      <Gradient kind="hero" borderRadius={radii.card} />
      <View aria-hidden style={[styles.illustration, isNarrow && styles.illustrationBehindText]}>
        <Svg width="100%" height="100%" viewBox="0 0 160 184" preserveAspectRatio="xMaxYMax meet">
          <TurbineShape
            x={42}
            y={122}
            scale={0.38}
            rotorAngle={-50}
            color={colors.onHero}
            opacity={0.16}
          />
          <TurbineShape
            x={102}
            y={78}
            scale={0.66}
            rotorAngle={20}
            color={colors.onHero}
            opacity={isSolid ? 0.95 : 0.26}
          />
        </Svg>
      </View>
      <View
        style={[styles.content, isSolid && styles.narrowContent, isNarrow && styles.fullContent]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    justifyContent: 'center',
    minHeight: 140,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.heroEnd,
    boxShadow: shadows.raised,
  },
  illustration: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '44%' },
  // Keeps the text's contrast at 4.5:1.
  illustrationBehindText: { opacity: 0.5 },
  content: { width: '80%', gap: spacing.sm },
  fullContent: { width: '100%' },
  narrowContent: { width: '68%' },
}));
