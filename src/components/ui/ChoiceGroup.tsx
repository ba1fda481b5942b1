import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

/** At the default text size. Larger text gets fewer columns, so that no label breaks mid-word. */
const MIN_COLUMN_WIDTH = 80;

export interface ChoiceGroupProps<Value extends string> extends FieldProps {
  /** The selected option is filled with its `tone`. */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Defaults to one row. */
  columnCount?: number;
}

/** A segmented single choice with glove-sized targets. */
export function ChoiceGroup<Value extends string>({
  options,
  value,
  onChange,
  columnCount = options.length,
  ...fieldProps
}: ChoiceGroupProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  // With the gaps, one more column of this width does not fit; `flexGrow` fills the remainder.
  const flexBasis = `${100 / (Math.min(columnCount, maxColumnCount) + 1)}%` as const;
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          const toneColor = colors[option.tone ?? 'primary'];
          const foreground = isSelected ? 'onSolid' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                { flexBasis },
                isSelected && { backgroundColor: toneColor, borderColor: toneColor },
              ]}
            >
              {option.icon && (
                <Icon icon={option.icon} color={foreground} size={sizes.iconMedium} />
              )}
              <AppText variant="cardTitle" color={foreground} align="center">
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.mainAction,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.iconButton,
    backgroundColor: colors.input,
  },
}));
