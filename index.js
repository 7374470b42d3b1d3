import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app';
import { createNativeServices } from './src/app/native-services';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
