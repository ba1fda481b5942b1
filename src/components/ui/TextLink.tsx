import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface Props extends LabelledAction {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A text-only action that aligns with the surrounding text and keeps a full touch target. */
export function TextLink({ label, onPress, color = 'primary', style }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
