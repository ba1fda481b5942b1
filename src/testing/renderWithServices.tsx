import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../components/ui/ToastProvider';
import { RuntimeProvider } from '../hooks/RuntimeProvider';
import { navigationRef } from '../navigation/navigationRef';
import { startTestApp, type TestAppOptions } from './startTestApp';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the app's providers. It may be, or contain, a navigator. */
export async function renderWithServices(element: ReactElement, options?: TestAppOptions) {
  const app = await startTestApp(options);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <RuntimeProvider services={app.services}>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <ToastProvider>
            <NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
          </ToastProvider>
        </SafeAreaProvider>
      </RuntimeProvider>
    );
  }

  await renderAsync(element, { wrapper: Providers });
  // FlashList updates its state in its first animation frame.
  await act(() => new Promise<number>(resolve => requestAnimationFrame(resolve)));
  return app;
}
