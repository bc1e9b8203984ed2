import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, { services })),
);
