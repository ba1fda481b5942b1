import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Inline';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface Props {
  /** A `TurbineTag`, `IconTile` or `Avatar`. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  /** Badges and secondary text, wrapped under the title. */
  children?: ReactNode;
}

/** A list row that is a card of its own, as on Today and Dispatch. */
export function CardRow({
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  accessibilityLabel,
  children,
}: Props) {
  // In a narrow window the text gets the chevron's width and a further line.
  const isNarrow = useIsNarrowWindow();
  const maxLineCount = isNarrow ? 3 : 2;
  return (
    <Card onPress={onPress} accessibilityLabel={accessibilityLabel} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <AppText variant="cardTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children ? <Inline style={styles.details}>{children}</Inline> : null}
      </View>
      {trailing ??
        (onPress && !isNarrow && (
          <Icon icon={ChevronRight} color="textSecondary" size={sizes.iconMedium} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  details: { rowGap: spacing.xs },
});
