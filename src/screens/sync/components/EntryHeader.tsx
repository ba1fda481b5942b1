import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { AppText } from '../../../components/ui/AppText';
import { MenuButton } from '../../../components/ui/MenuButton';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/metrics';

interface Props {
  /** A `TurbineTag` or a large `IconTile`. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Makes everything but the menu a button. */
  onPress?: () => void;
  menuActions?: MenuAction[];
}

/** The top row of an `EntryCard`. */
export function EntryHeader({ leading, title, subtitle, onPress, menuActions = [] }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <MenuButton
        variant="plain"
        label={`Actions for ${title}`}
        title={title}
        actions={menuActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
