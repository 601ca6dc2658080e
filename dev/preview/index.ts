import './preview.css';
import { App } from '@primed/app/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { browserAdapters } from './adapters/browserAdapters';

// Hides inactive tabs, as on a phone. The browser default leaves them rendered beneath the active one.
enableScreens();

// End-to-end workers share one build of the preview, and each points it at its own server.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { apiUrl, deviceAdapters: browserAdapters }));
