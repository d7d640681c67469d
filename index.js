import { registerRootComponent } from 'expo';

import { createApp } from './src/App.js';
import { createServices } from './src/services/createServices.js';

registerRootComponent(createApp(createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL })));
