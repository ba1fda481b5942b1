import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { TextLink } from './TextLink';
import { toneIcons } from './toneIcons';
import type { ToastOptions } from './useToast';

const BOTTOM_BAR_CLEARANCE = sizes.mainAction + spacing.xxl;

interface Props extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

/** The view of `ToastProvider`. */
export function Toast({ message, tone = 'success', action, onDismiss }: Props) {
  const styles = useStyles();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.md) + BOTTOM_BAR_CLEARANCE;
  return (
    <SlideIn
      role="status"
      style={[styles.toast, tone === 'danger' && styles.danger, { marginBottom }]}
    >
      <Icon icon={toneIcons[tone]} color="surface" />
      <AppText variant="bodyStrong" color="surface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextLink
          label={action.label}
          color="primaryFill"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </SlideIn>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  danger: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
