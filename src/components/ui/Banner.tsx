import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { getToneFill, getToneOutline, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink, type LabelledAction } from './TextLink';
import { toneIcons } from './toneIcons';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface Props {
  tone?: Tone;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: LabelledAction;
}

/** An inline message that stays until its cause is gone. */
export function Banner({
  tone = 'primary',
  icon = toneIcons[tone],
  title,
  message,
  action,
}: Props) {
  const theme = useTheme();
  const isAlert = tone === 'danger';
  useVoiceOverAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: getToneFill(theme, tone), borderColor: getToneOutline(theme, tone) },
      ]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <AppText variant="cardTitle" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={title ? 'body' : 'bodyStrong'} color={title ? 'text' : tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
