import './src/platform/polyfills';

import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { API_URL } from './src/config/api';
import { nativePlatform } from './src/platform';

registerRootComponent(createApp({ platform: nativePlatform, apiUrl: API_URL }));
