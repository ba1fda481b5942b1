import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { RootStack } from '../navigation/RootStack';
import type { RootRoutes } from '../navigation/routes';
import { renderWithServices } from './renderWithServices';
import type { TestAppOptions } from './startTestApp';

type TestRoute = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

function EmptyTabs() {
  return null;
}

export async function pushRoute({ name, params }: TestRoute): Promise<void> {
  await act(async () => navigationRef.dispatch(StackActions.push(name, params)));
}

/** Renders a feature's group of `screens` and opens `route` above empty tabs. */
export async function renderRoute(
  screens: ReactElement,
  route: TestRoute,
  options?: TestAppOptions,
) {
  const app = await renderWithServices(
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={EmptyTabs} />
      {screens}
    </RootStack.Navigator>,
    options,
  );
  await pushRoute(route);
  return app;
}
