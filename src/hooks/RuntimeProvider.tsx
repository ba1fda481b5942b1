import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppServices } from '../services/AppServices';
import { ServicesContext } from '../services/ServicesContext';
import { getRuntime } from '../sync/runtime';

interface RuntimeProviderProps {
  /** Must be the same object for the life of the app. */
  services: AppServices;
  children: ReactNode;
}

/** Gives its children the services, the Redux store and the sync runtime. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={getRuntime(services).store}>{children}</Provider>
    </ServicesContext>
  );
}
