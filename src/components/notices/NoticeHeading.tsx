import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { Appearance } from '../../theme/appearances';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  appearance: Appearance;
  byline: string;
  onPress?: () => void;
}

export function NoticeHeading({ appearance: { icon, label, tone }, byline, onPress }: Props) {
  const { colors } = useTheme();
  const content = (
    <>
      <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} color="onSolid" size={sizes.iconLarge} />
      </View>
      <View style={styles.titles}>
        <AppText variant="barTitle" color={tone}>
          {label}
        </AppText>
        <AppText variant="secondary">{byline}</AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textSecondary" size={sizes.iconMedium} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconButton,
  },
  titles: { flex: 1 },
});
