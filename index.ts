// `uuid` needs `crypto.getRandomValues`, so this import must stay first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/native';

const services = createNativeServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
