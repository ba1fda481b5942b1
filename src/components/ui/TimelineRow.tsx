import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/themes';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface TimelineEntry {
  id: string;
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Shown under the subtitle, such as a note or a badge. */
  content?: ReactNode;
  onPress?: () => void;
}

interface Props {
  entry: TimelineEntry;
  /** The last row has no connector below it. */
  isLast: boolean;
}

export function TimelineRow({ entry, isLast }: Props) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.marker}>
        <IconTile icon={entry.icon} tone={entry.tone ?? 'neutral'} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <AppText variant="label">{entry.title}</AppText>
        {entry.subtitle ? <AppText variant="secondary">{entry.subtitle}</AppText> : null}
        {entry.content}
      </View>
    </>
  );
  return entry.onPress ? (
    <Touchable onPress={entry.onPress} style={[styles.row, styles.pressable]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  pressable: { minHeight: sizes.touchTarget },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
