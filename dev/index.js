// The preview's entry point: the phone's app with browser stand-ins for its adapters.
import { AppRegistry } from 'react-native';

import App from '../App';
import { previewAdapters } from './preview/adapters';
import { setPreviewOptions } from './preview/previewOptions';

window.setPreviewOptions = setPreviewOptions;

const config = {
  defaultServerAddress: window.NYAS_SERVER_ADDRESS,
  requiresHttps: false,
};

function PreviewApp() {
  return <App adapters={previewAdapters} config={config} />;
}

AppRegistry.registerComponent('Nyas', () => PreviewApp);
AppRegistry.runApplication('Nyas', {
  rootTag: document.getElementById('root'),
});
