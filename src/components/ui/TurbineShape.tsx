import { Circle, G, Path } from 'react-native-svg';

const BLADE_PATH = 'M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z';
const TOWER_PATH = 'M-2 0 L2 0 L5.5 165 L-5.5 165 Z';
const BLADE_ANGLES = [0, 120, 240];

interface Props {
  /** The hub's position in the parent SVG. */
  x: number;
  y: number;
  /** At 1 a blade is 100 units long and the tower 165. */
  scale: number;
  /** The rotor's angle in degrees. */
  rotorAngle: number;
  color: string;
  opacity?: number;
}

/** The app's one turbine drawing, for use inside an `Svg`. */
export function TurbineShape({ x, y, scale, rotorAngle, color, opacity = 1 }: Props) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color} opacity={opacity}>
      <Path d={TOWER_PATH} />
      {BLADE_ANGLES.map(angle => (
        <Path key={angle} d={BLADE_PATH} transform={`rotate(${angle + rotorAngle})`} />
      ))}
      <Circle r={6.5} />
    </G>
  );
}
