/** The browser preview's entry point. */
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/app/App';
import { CATALOG } from '../src/simulations/catalog';
import { createPreviewServices } from './createPreviewServices';
import { createFaultyCatalog } from './faultyCatalog';

const query = new URLSearchParams(location.search);
const services = createPreviewServices(query);
const catalog = query.get('rendering') === 'faulty' ? createFaultyCatalog(CATALOG) : CATALOG;

document.documentElement.lang = services.getLanguageTag();
AppRegistry.registerComponent(appName, () => () => <App services={services} catalog={catalog} />);
// react-native-web takes a DOM element where React Native's type has a native root tag.
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') as never, initialProps: {} });
