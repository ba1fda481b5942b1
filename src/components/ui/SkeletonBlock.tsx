import { View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';

interface Props {
  width?: DimensionValue;
  /** Defaults to one line of text. */
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = spacing.lg }: Props) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.input, backgroundColor: colors.neutralFill },
}));
