/* global process -- babel.config.js inlines HOMNAY_API_URL. */
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { version } from './package.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/adapters';

const services = createNativeServices({ apiBaseUrl: process.env.HOMNAY_API_URL, version });

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
