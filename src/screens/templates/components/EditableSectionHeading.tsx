import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme/metrics';

interface Props {
  title: string;
  onRename: () => void;
  /** The section's `RowControls`. */
  children: ReactNode;
}

export function EditableSectionHeading({ title, onRename, children }: Props) {
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Rename ${title}`} onPress={onRename} style={styles.titleButton}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <Icon icon={PencilLine} color="primary" size={sizes.iconMedium} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
    paddingRight: spacing.sm,
  },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
