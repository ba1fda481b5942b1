import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';

interface Props {
  label: string;
  count: number;
  /** The colour of a count above zero. */
  color: ColorName;
  isSelected?: boolean;
  onPress: () => void;
}

export function CountButton({ label, count, color, isSelected, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText variant="pageTitle" color={count > 0 ? color : 'textSecondary'}>
        {count}
      </AppText>
      <AppText variant="secondary" color={isSelected ? 'primary' : undefined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
