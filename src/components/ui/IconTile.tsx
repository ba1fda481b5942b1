import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/metrics';
import { getToneFill, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** The size of a `TurbineTag`, for rows that have no turbine. */
  large?: boolean;
}

export function IconTile({ icon, tone = 'primary', large = false }: Props) {
  const theme = useTheme();
  return (
    <View
      style={[styles.tile, large && styles.large, { backgroundColor: getToneFill(theme, tone) }]}
    >
      <Icon icon={icon} color={tone} size={large ? sizes.iconLarge : sizes.iconMedium} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  large: { width: sizes.turbineTag, height: sizes.turbineTag, borderRadius: radii.iconButton },
});
