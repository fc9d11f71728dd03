import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/native/createDeviceServices';

const services = createDeviceServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
