import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View, type ViewProps } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { BottomBar } from '../components/ui/BottomBar';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useCurrentUser } from '../hooks/useSession';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { fonts, fontScaleLimits } from '../theme/typography';
import { listTabs } from './tabs';

// iOS has no trait for `tab` or `tablist`. VoiceOver reads "tab, 1 of 5" only inside a `tabbar`.
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { role } = useCurrentUser();
  return (
    <BottomBar {...ROLE_PROPS} collapsable={false} style={styles.bar}>
      {listTabs(role).map(tab => {
        const isSelected = state.routes[state.index]?.name === tab.name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tab.name)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.capsule, isSelected && styles.selectedCapsule]}
            >
              <Icon icon={tab.icon} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.chrome}
              style={isSelected && styles.selectedLabel}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  capsule: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  selectedCapsule: { backgroundColor: colors.primaryFill },
  selectedLabel: { fontFamily: fonts.black },
}));
