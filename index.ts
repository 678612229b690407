import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createReleaseApiConfig } from '@Services/Api/ApiConfig';
import { createNativeServices } from '@Services/createNativeServices';

import { App } from './App';

const services = createNativeServices(createReleaseApiConfig(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
