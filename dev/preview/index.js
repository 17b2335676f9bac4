import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { followFontSize } from './followFontSize';
import { hideScrollViewOutline } from './hideScrollViewOutline';
import { previewPlatform } from './standIns';

// Browser tests store the address of their own server.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://127.0.0.1:8000';

followFontSize();
hideScrollViewOutline();
registerRootComponent(createApp({ platform: previewPlatform, apiUrl }));
