import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** A setting that the whole row toggles, since the switch alone is too small for a glove. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.inputBorder, true: colors.heroStart }}
            ios_backgroundColor={colors.inputBorder}
            thumbColor={colors.onHero}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
