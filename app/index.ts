import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { excludeDocumentsFromBackup } from './src/device/native/excludeDocumentsFromBackup';
import { nativeAdapters } from './src/device/native/nativeAdapters';

// Paths are appended to apiUrl, so it must not end with a slash.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

void excludeDocumentsFromBackup();
registerRootComponent(() => createElement(App, { apiUrl, deviceAdapters: nativeAdapters }));
