// Hermes has no `crypto.getRandomValues`, which uuid needs. This import must be the first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/createApp';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

// The services start here, outside React: Android also runs this file with no screen mounted.
const { App } = createApp(createNativeDeviceServices());

AppRegistry.registerComponent(appName, () => App);
