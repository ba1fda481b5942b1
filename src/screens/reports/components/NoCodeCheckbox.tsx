import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme/metrics';

interface Props {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function NoCodeCheckbox({ isChecked, onChange }: Props) {
  const color = isChecked ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="checkbox"
      aria-label="No code"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon icon={isChecked ? SquareCheck : Square} color={color} />
      <AppText variant="label" color={color}>
        No code
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
});
