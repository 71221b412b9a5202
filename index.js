import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createAppStore } from './src/store/createAppStore';
import { startApp } from './src/store/startup/startApp';

// The store starts outside of React, because Android runs this file without any screen when a
// notification action wakes the app.
const services = createDeviceServices();
const store = createAppStore(services);
store.dispatch(startApp());

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
