import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/app/createDeviceServices';

const services = createDeviceServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
