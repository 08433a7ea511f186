import './src/device/native/polyfills';
import './global.css';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/native-device';

const device = createNativeDevice();

function Root() {
  return <App device={device} serverUrl={process.env.SYCEE_SERVER_URL} />;
}

AppRegistry.registerComponent(name, () => Root);
