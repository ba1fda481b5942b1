import { View } from 'react-native';

import type { CalendarDate } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { formatLongDate, formatShortWeekday } from '../../../domain/siteTime';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { fontScaleLimits } from '../../../theme/typography';

/** A cell's width with its margins. */
export const DATE_CELL_STRIDE = sizes.touchTarget + 2 * spacing.xs;
const DOT_SIZE = 6;

interface Props {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  hasEntries: boolean;
  onPress: () => void;
}

export function DateCell({ date, isToday, isSelected, hasEntries, onPress }: Props) {
  const styles = useStyles();
  const textProps = {
    color: isSelected ? 'onSolid' : undefined,
    maxFontSizeMultiplier: fontScaleLimits.chrome,
  } as const;

  return (
    <Touchable
      aria-label={formatLongDate(date)}
      aria-selected={isSelected}
      accessibilityHint={hasEntries ? 'Has entries' : undefined}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.primaryBackground]}
    >
      <AppText variant="caption" {...textProps}>
        {isToday ? 'Today' : formatShortWeekday(date)}
      </AppText>
      <AppText variant="section" {...textProps}>
        {Number(date.slice(-2))}
      </AppText>
      <View
        style={[
          styles.dot,
          hasEntries && (isSelected ? styles.selectedDot : styles.primaryBackground),
        ]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    width: sizes.touchTarget,
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  primaryBackground: { backgroundColor: colors.primary },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  selectedDot: { backgroundColor: colors.onSolid },
}));
