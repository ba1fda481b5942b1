import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { TurbineShape } from './TurbineShape';

// The hills extend past the view box, so they reach the edges of a wider viewport.
const FAR_HILL_PATH =
  'M-400 200 Q-200 240 0 208 Q90 182 195 206 T390 194 Q560 150 790 210 V250 H-400 Z';
const NEAR_HILL_PATH =
  'M-400 220 Q-160 250 0 234 Q130 210 250 228 T390 232 Q560 210 790 230 V250 H-400 Z';

interface Props {
  height: number;
}

/** The full-width landscape of the sign-in screens. */
export function WindFarmIllustration({ height }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 390 250" preserveAspectRatio="xMidYMax meet">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={300} cy={96} r={46} fill={colors.surface} opacity={0.85} />
        <Path d={FAR_HILL_PATH} fill={`url(#${gradientId})`} />
        <Path d={NEAR_HILL_PATH} fill={`url(#${gradientId})`} />
        <TurbineShape
          x={70}
          y={143}
          scale={0.43}
          rotorAngle={-35}
          color={colors.primary}
          opacity={0.36}
        />
        <TurbineShape
          x={312}
          y={138}
          scale={0.48}
          rotorAngle={40}
          color={colors.primary}
          opacity={0.36}
        />
        <TurbineShape x={185} y={95} scale={0.85} rotorAngle={14} color={colors.primary} />
      </Svg>
    </View>
  );
}
