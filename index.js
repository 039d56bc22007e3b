import './src/adapters/native/installPolyfills';

import { AppRegistry } from 'react-native';

import App from './App';
import { name, serverAddress } from './app.json';
import { nativeAdapters } from './src/adapters/native';

const config = __DEV__
  ? { defaultServerAddress: 'http://localhost:8000', requiresHttps: false }
  : { defaultServerAddress: serverAddress, requiresHttps: true };

function PhoneApp() {
  return <App adapters={nativeAdapters} config={config} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
