import { Chip } from '../../../components/ui/Chip';

interface Props {
  name: string;
  /** Replaces `name` on the chip while the filter is active. */
  valueLabel?: string;
  onPress: () => void;
}

export function FilterChip({ name, valueLabel, onPress }: Props) {
  return (
    <Chip
      dropdown
      label={valueLabel ?? name}
      accessibilityLabel={`${name}: ${valueLabel ?? 'any'}`}
      selected={valueLabel !== undefined}
      onPress={onPress}
    />
  );
}
