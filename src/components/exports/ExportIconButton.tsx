import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

interface Props {
  label: string;
  /** Replaces the button with a spinner of the same size. */
  isDownloading: boolean;
  onPress: () => unknown;
}

export function ExportIconButton({ label, isDownloading, onPress }: Props) {
  const { colors } = useTheme();
  return isDownloading ? (
    <ActivityIndicator
      aria-label="Preparing the file"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={Share} label={label} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
