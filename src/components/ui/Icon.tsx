import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { sizes } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative Lucide icon in a theme colour. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size <= sizes.iconSmall ? 2.5 : 2} />
    </View>
  );
}
