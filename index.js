import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { getRuntime } from './src/sync/runtime';

const services = createDeviceServices();

// Android starts the process for a background refresh without mounting any component.
getRuntime(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
