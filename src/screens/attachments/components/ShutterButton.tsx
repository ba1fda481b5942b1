import { View } from 'react-native';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';
import { lightTheme } from '../../../theme/themes';

const SHUTTER_SIZE = 84;
const LABELS = { photo: 'Take photo', video: 'Start recording', stop: 'Stop recording' };

interface Props {
  action: keyof typeof LABELS;
  disabled: boolean;
  onPress: () => unknown;
}

export function ShutterButton({ action, disabled, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={LABELS[action]}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={[styles.center, styles[action]]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  center: { flex: 1, borderRadius: radii.pill },
  photo: { backgroundColor: colors.onMedia },
  // The dark theme's danger colour is too pale to read as "record".
  video: { backgroundColor: lightTheme.colors.danger },
  stop: { margin: spacing.lg, borderRadius: spacing.sm, backgroundColor: lightTheme.colors.danger },
}));
