import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/App.js';
import { createServices } from '../src/services/createServices.js';
import { createStore } from '../src/store/createStore.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { getApiUrl } from './getApiUrl.js';
import { createSwitchableServices } from './menu/createSwitchableServices.js';
import { DevLayout } from './menu/DevLayout.js';

const browserServices = Platform.OS === 'web' ? createBrowserServices() : {};
const { services, setServiceMode } = createSwitchableServices({
  ...createServices({ apiUrl: getApiUrl() }),
  ...browserServices,
});
const store = createStore(services);
const App = createApp(services, store);

function DevApp() {
  return (
    <DevLayout store={store} onServiceModeChange={setServiceMode}>
      <App />
    </DevLayout>
  );
}

registerRootComponent(DevApp);
