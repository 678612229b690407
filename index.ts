import { createNativeServices } from '@Services/createNativeServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
