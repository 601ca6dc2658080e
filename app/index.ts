import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { nativeAdapters } from './src/device/native/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

registerRootComponent(() => createElement(App, { apiUrl, deviceAdapters: nativeAdapters }));
