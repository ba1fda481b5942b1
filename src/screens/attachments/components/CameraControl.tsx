import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/metrics';
import { fontScaleLimits } from '../../../theme/typography';

interface Props {
  icon: LucideIcon;
  label: string;
  /** Makes the control a switch. */
  checked?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A control that takes all the space on one side of the shutter. */
export function CameraControl({ icon, label, checked, disabled, onPress }: Props) {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <IconTile icon={icon} tone={checked ? 'warning' : 'neutral'} large />
      <AppText variant="secondary" maxFontSizeMultiplier={fontScaleLimits.chrome}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
