import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices({
  apiUrl: process.env.SEMBLANTE_API_URL,
  bugsnagKey: process.env.SEMBLANTE_BUGSNAG_KEY,
});

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
