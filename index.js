// uuid reads crypto.getRandomValues, which Hermes lacks until this polyfill has run.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
