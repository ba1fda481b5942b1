import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { HasTabBarContext } from '../components/ui/pageInsets';
import { useCurrentUser } from '../hooks/useSession';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { listTabs } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderTabLayout({ children }: { children: ReactNode }) {
  return <HasTabBarContext value>{children}</HasTabBarContext>;
}

export function RoleTabs() {
  const { role } = useCurrentUser();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {listTabs(role).map(tab => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tabs.Navigator>
  );
}
