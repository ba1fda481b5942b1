import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { TextLink, type LabelledAction } from './TextLink';

interface Props {
  title: string;
  /** Follows the title: 4, or "3 of 7". */
  count?: number | string;
  /** A link at the right. */
  action?: LabelledAction;
  /** A badge at the right. */
  children?: ReactNode;
}

export function SectionHeading({ title, count, action, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="bodyStrong" color="textSecondary" style={styles.count}>
            {count}
          </AppText>
        )}
      </View>
      {children}
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
  // The touch target extends into the gaps around the heading.
  action: { marginVertical: -spacing.md, alignItems: 'flex-end' },
});
