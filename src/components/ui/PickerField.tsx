import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useInputBoxStyle } from './useInputBoxStyle';

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  /** A leading icon, which replaces the chevron. */
  icon?: LucideIcon;
  disabled?: boolean;
}

interface Props extends PickerFieldProps {
  /** The chosen value as the user reads it. */
  valueText?: string;
  onPress: () => unknown;
}

/** A field that opens a sheet or a system picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  disabled,
  onPress,
  ...fieldProps
}: Props) {
  const boxStyle = useInputBoxStyle({ isInvalid: Boolean(fieldProps.error) });
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={valueText ? `${fieldProps.label}: ${valueText}` : fieldProps.label}
        disabled={disabled}
        onPress={() => onPress()}
        style={boxStyle}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <AppText
          variant={valueText ? 'bodyStrong' : 'body'}
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText || placeholder}
        </AppText>
        {!icon && <Icon icon={ChevronDown} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.xs },
});
