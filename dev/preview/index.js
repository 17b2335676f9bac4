import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { previewPlatform } from './standIns';

// Browser tests store the address of their own server.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://127.0.0.1:8000';

registerRootComponent(createApp({ platform: previewPlatform, apiUrl }));
