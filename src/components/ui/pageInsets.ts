import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../theme/metrics';

/** The tab bar and the action bar overlap the page, so content shows behind their corners. */
export const BAR_OVERLAP = radii.sheet;

export const HasTabBarContext = createContext(false);

/** Returns the height that the tab bar or the home indicator covers at the bottom of a page. */
export function useBottomInset(): number {
  const hasTabBar = useContext(HasTabBarContext);
  const insets = useSafeAreaInsets();
  return hasTabBar ? BAR_OVERLAP : insets.bottom;
}

/** Returns the padding that lets a page's last row scroll clear of everything pinned over it. */
export function useContentBottomPadding(hasFooter: boolean, hasAddButton: boolean): number {
  const bottomInset = useBottomInset();
  const addButtonHeight = hasAddButton ? sizes.addButton + spacing.lg : 0;
  return (hasFooter ? BAR_OVERLAP : bottomInset) + addButtonHeight + spacing.lg;
}
