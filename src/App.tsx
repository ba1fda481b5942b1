import { ErrorBoundary } from './components/ErrorBoundary';
import { RuntimeProvider } from './hooks/RuntimeProvider';
import { SessionRouter } from './navigation/SessionRouter';
import type { AppServices } from './services/AppServices';

interface Props {
  /** The phone's capabilities. The entry point supplies them, and the `SafeAreaProvider`. */
  services: AppServices;
}

export function App({ services }: Props) {
  return (
    <RuntimeProvider services={services}>
      <ErrorBoundary>
        <SessionRouter />
      </ErrorBoundary>
    </RuntimeProvider>
  );
}
