import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { name as appName } from './app.json';
import { App } from './src/App';
import { syncInBackground } from './src/background-sync';
import { registerBackgroundFetch } from './src/native/background-fetch';
import { createNativeServices } from './src/native/create-native-services';

const services = createNativeServices();

const Root = () => (
  <GestureHandlerRootView>
    <App services={services} />
  </GestureHandlerRootView>
);

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundFetch(() => syncInBackground(services));
