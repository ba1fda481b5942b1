import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NotificationContent } from '../../api/generated';
import { notificationKindAppearances } from '../../theme/appearances';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { SlideIn } from '../ui/SlideIn';
import { Touchable } from '../ui/Touchable';

interface Props {
  message: NotificationContent;
  onOpen: () => void;
  onDismiss: () => void;
}

/** A notification that arrived while the app is open, over the top of the current screen. */
export function NotificationBanner({ message, onOpen, onDismiss }: Props) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const { icon, tone } = notificationKindAppearances[message.kind];
  return (
    <SlideIn role="alert" aria-label="New notification" style={[styles.banner, { top }]}>
      <Touchable
        aria-label={`${message.title}. ${message.body}`}
        onPress={onOpen}
        style={styles.message}
      >
        <IconTile icon={icon} tone={tone} large />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {message.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {message.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon={X} label="Dismiss notification" variant="plain" onPress={onDismiss} />
    </SlideIn>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1 },
}));
